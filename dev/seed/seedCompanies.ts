import { createCompany } from '../fixtures/accounts';
import { insertLead } from '../fixtures/records';
import { createDemoCompany } from './demoCompany';
import { SECOND_COMPANY_LOGIN } from './logins';

async function seedSecondCompany(): Promise<void> {
  const admin = await createCompany(SECOND_COMPANY_LOGIN, {
    companyName: 'Maas Recycling BV',
    baseCurrency: 'EUR',
    timeZone: 'Europe/Amsterdam',
  });
  await insertLead(admin, {
    company: 'Aliağa Döküm',
    contactName: 'B. Demir',
    country: 'TR',
    grades: ['Shredded (210/211)'],
  });
}

export async function seedCompanies(): Promise<void> {
  await createDemoCompany();
  await seedSecondCompany();
}
