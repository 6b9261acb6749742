import { createCompany } from '../fixtures/accounts';
import { insertLead } from '../fixtures/records';
import { seedBilling } from './billing';
import { seedCompany } from './company';
import { seedCrm, seedTimelines } from './crm';
import { createDemoCompany } from './demoCompany';
import { SECOND_COMPANY_LOGIN } from './logins';
import { seedMessaging } from './messaging';
import { seedPortal } from './portal';
import { seedPrices } from './prices';
import { seedQuotations } from './quotations';
import { seedReports } from './reports';
import { seedTeam } from './team';

/** Each step builds on the records of the steps before it. */
const SEED_STEPS = [
  seedCompany,
  seedPrices,
  seedCrm,
  seedQuotations,
  seedBilling,
  seedReports,
  seedPortal,
  seedTeam,
  seedMessaging,
  seedTimelines,
];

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
  const company = await createDemoCompany();
  for (const runStep of SEED_STEPS) await runStep(company);
  await seedSecondCompany();
}
