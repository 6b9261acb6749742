import { beforeEach, describe, expect, it } from 'vitest';
import { callCommand, callCommandWithOtp, requestOtpCode } from '../../../dev/fixtures/commands';
import { patchRecord } from '../../../dev/fixtures/records';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';

const BANK_DETAILS = {
  bankName: 'Corniche Bank',
  accountName: 'Gulf Metals FZE',
  accountNumber: 'AE070331234567890123456',
  swiftCode: 'CCBKAEA0',
};

let tenant: TestTenant;
beforeEach(async () => {
  tenant = await createTestTenant();
});

function updateSettings(changes, previousValues = {}) {
  return callCommand(tenant.admin, 'updateCompanySettings', {
    changes,
    previousValues: Object.entries(previousValues),
  });
}

function getTenant() {
  return tenant.records.getRecord('tenants', tenant.tenantId);
}

describe('updateCompanySettings', () => {
  it('merges edits of different fields', async () => {
    await updateSettings(
      { name: 'Öz Metal', taxId: '123' },
      { name: 'Gulf Metals FZE', taxId: '' },
    );
    await updateSettings({ accentColor: '#9a3412' }, { accentColor: '#047857' });

    expect(await getTenant()).toMatchObject({
      name: 'Öz Metal',
      branding: { taxId: '123', accentColor: '#9A3412' },
    });
  });

  it('rejects an edit of a field that changed meanwhile', async () => {
    await updateSettings({ taxId: '123' }, { taxId: '' });

    await expect(updateSettings({ taxId: '456' }, { taxId: '' })).rejects.toMatchObject({
      code: 'stale-version',
    });
  });

  it('changes the base currency before it is locked', async () => {
    await updateSettings({ baseCurrency: 'AED' });

    expect(await getTenant()).toMatchObject({ baseCurrency: 'AED' });
  });

  it('rejects another base currency once it is locked', async () => {
    await patchRecord(tenant.admin, 'tenants', tenant.tenantId, { isBaseCurrencyLocked: true });

    await expect(updateSettings({ baseCurrency: 'AED' })).rejects.toMatchObject({
      code: 'base-currency-locked',
    });
  });

  it('ignores bank details and server-only fields', async () => {
    const { branding } = await getTenant();

    await updateSettings({ bankDetails: BANK_DETAILS, deletionDueAt: 1 });

    expect(await getTenant()).toEqual(
      expect.objectContaining({ bankDetails: null, deletionDueAt: null, branding }),
    );
  });
});

describe('updateBankDetails', () => {
  it('saves the details with a code', async () => {
    await callCommandWithOtp(tenant.admin, 'updateBankDetails', { bankDetails: BANK_DETAILS });

    expect((await getTenant()).bankDetails).toEqual(BANK_DETAILS);
  });

  it('requires a code', async () => {
    await expect(
      callCommand(tenant.admin, 'updateBankDetails', { bankDetails: BANK_DETAILS }),
    ).rejects.toMatchObject({ code: 'otp-required' });
  });

  it('rejects a code that was issued for another account number', async () => {
    const otpCode = await requestOtpCode(tenant.admin, 'updateBankDetails', {
      bankDetails: BANK_DETAILS,
    });
    const bankDetails = { ...BANK_DETAILS, accountNumber: '99887766' };

    await expect(
      callCommand(tenant.admin, 'updateBankDetails', { bankDetails }, { otpCode }),
    ).rejects.toMatchObject({ code: 'otp-incorrect' });
  });
});
