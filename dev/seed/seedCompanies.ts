import { createCompany } from '../fixtures/accounts';
import { insertLead } from '../fixtures/records';
import { seedAuditLog } from './auditLog';
import { seedBilling } from './billing';
import { seedCompany } from './company';
import { seedCrm, seedTimelines } from './crm';
import { createDemoCompany, type DemoCompany } from './demoCompany';
import { SECOND_COMPANY_LOGIN } from './logins';
import { seedMessaging } from './messaging';
import { seedPortal } from './portal';
import { seedPrices } from './prices';
import { seedQuotations } from './quotations';
import { seedReports } from './reports';
import { seedTeam } from './team';

type SeedStep = (company: DemoCompany) => Promise<void>;

async function runSequentially(company: DemoCompany, steps: SeedStep[]): Promise<void> {
  for (const runStep of steps) await runStep(company);
}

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

/** Each stage needs the records of the stages before it. Its branches write separate documents. */
export async function seedCompanies(): Promise<void> {
  const company = await createDemoCompany();
  await Promise.all([
    seedCompany(company),
    seedPrices(company),
    seedCrm(company),
    seedSecondCompany(),
  ]);
  await Promise.all([
    runSequentially(company, [seedBilling, seedReports]),
    runSequentially(company, [seedQuotations, seedPortal, seedTeam]),
  ]);
  await runSequentially(company, [seedMessaging, seedTimelines, seedAuditLog]);
}
