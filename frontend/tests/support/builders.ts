import { randomUUID } from 'node:crypto';
import { buildNewLead } from '@tonnebook/shared/crm/leads';
import { DEFAULT_BRANDING } from '@tonnebook/shared/records/branding';

const TENANT_ID = 'tenant-1';
export const CURRENT_USER_ID = 'user-1';

/** Adds the metadata that every stored record has. */
export function buildRecord(fields) {
  return {
    id: randomUUID(),
    tenantId: TENANT_ID,
    createdAt: Date.now(),
    updatedAt: Date.now(),
    updatedBy: CURRENT_USER_ID,
    version: 1,
    ...fields,
  };
}

export function buildMember(overrides = {}) {
  return buildRecord({
    id: CURRENT_USER_ID,
    name: 'Asha Nair',
    email: 'asha@test.example',
    role: 'Admin',
    active: true,
    isEmailVerified: true,
    sessionsValidAfter: 0,
    ...overrides,
  });
}

export function buildTenant(overrides = {}) {
  return buildRecord({
    id: TENANT_ID,
    name: 'Gulf Metals FZE',
    baseCurrency: 'USD',
    isBaseCurrencyLocked: false,
    timeZone: 'Asia/Dubai',
    logoUrl: null,
    branding: DEFAULT_BRANDING,
    bankDetails: null,
    gallerySlug: null,
    deletionDueAt: null,
    ...overrides,
  });
}

export function buildLead(overrides = {}) {
  const input = {
    company: 'Mundra Alloys',
    contactName: '',
    email: '',
    phone: '',
    country: 'IN',
    grades: [],
    notes: '',
    status: 'New',
    lostReason: '',
    ...overrides,
  };
  return buildRecord({ ...buildNewLead(input, CURRENT_USER_ID, Date.now()), ...overrides });
}
