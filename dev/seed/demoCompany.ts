import { addDays, getBusinessDate, getDayStart, HOUR_MS } from '@tonnebook/shared/dates';
import type { Member } from '@tonnebook/shared/records/team';
import type { Instant, IsoDate } from '@tonnebook/shared/values';
import { RecordReader } from '../../backend/src/services/recordReader';
import { addCompanyMember, createCompany } from '../fixtures/accounts';
import { ADMIN_LOGIN, MANAGER_LOGIN, TRADER_LOGINS } from './logins';

const TIME_ZONE = 'Asia/Dubai';
const COMPANY_AGE_DAYS = 200;

export interface DemoCompany {
  admin: Member;
  manager: Member;
  traders: Member[];
  records: RecordReader;
}

/** The company's date `dayCount` days ago. A negative `dayCount` is in the future. */
export function getDateDaysAgo(dayCount: number): IsoDate {
  return addDays(getBusinessDate(Date.now(), TIME_ZONE), -dayCount);
}

/** `hour` o'clock in the company's time zone, `dayCount` days ago; never later than now. */
export function getInstantDaysAgo(dayCount: number, hour = 11): Instant {
  return Math.min(getDayStart(getDateDaysAgo(dayCount), TIME_ZONE) + hour * HOUR_MS, Date.now());
}

export async function createDemoCompany(): Promise<DemoCompany> {
  const foundedAt = getInstantDaysAgo(COMPANY_AGE_DAYS);
  const admin = await createCompany(
    ADMIN_LOGIN,
    { companyName: 'Gulf Metals FZE', baseCurrency: 'AED', timeZone: TIME_ZONE },
    foundedAt,
  );
  return {
    admin,
    manager: await addCompanyMember(admin, MANAGER_LOGIN, foundedAt),
    traders: await Promise.all(
      TRADER_LOGINS.map((login) => addCompanyMember(admin, login, foundedAt)),
    ),
    records: new RecordReader(admin.tenantId),
  };
}
