import { addCompanyMember } from '../fixtures/accounts';
import { callCommandWithOtp } from '../fixtures/commands';
import { inviteMember } from '../fixtures/team';
import { getInstantDaysAgo, type DemoCompany } from './demoCompany';

/** Adds a trader who has left, a pending invitation and an expired one. */
export async function seedTeam({ admin }: DemoCompany): Promise<void> {
  const formerTrader = await addCompanyMember(
    admin,
    { name: 'Karim Aziz', email: 'karim@gulfmetals.example', role: 'Trader' },
    getInstantDaysAgo(190),
  );
  await callCommandWithOtp(
    admin,
    'deactivateMember',
    { memberId: formerTrader.id },
    { now: getInstantDaysAgo(182) },
  );
  await inviteMember(admin, {
    email: 'helen@gulfmetals.example',
    role: 'Manager',
    now: getInstantDaysAgo(9),
  });
  await inviteMember(admin, { email: 'yusuf@gulfmetals.example', now: getInstantDaysAgo(1) });
}
