import { EMPTY_CONTACT } from '@tonnebook/shared/crm/buyers';
import { buildNewCustomer } from '@tonnebook/shared/crm/customers';
import { buildNewTask } from '@tonnebook/shared/crm/tasks';
import { DAY_MS } from '@tonnebook/shared/dates';
import { buildRecord, CURRENT_USER_ID } from '../../support/builders';

export function buildTask(overrides = {}) {
  const input = {
    title: 'Call about April volumes',
    dueAt: Date.now() + 3 * DAY_MS,
    assigneeId: CURRENT_USER_ID,
    link: null,
  };
  return buildRecord({ ...buildNewTask(input), ...overrides });
}

export function buildCustomer(overrides = {}) {
  const input = {
    ...EMPTY_CONTACT,
    company: 'Mundra Alloys',
    country: 'IN',
    address: '',
    ...overrides,
  };
  return buildRecord({ ...buildNewCustomer(input, CURRENT_USER_ID), ...overrides });
}
