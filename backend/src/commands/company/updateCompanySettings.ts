import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { getCompanySettings } from '@tonnebook/shared/companySettings';
import { AppError } from '@tonnebook/shared/errors';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';

export function updateCompanySettings(
  context: MemberContext,
  { changes, previousValues }: ParsedInput<'updateCompanySettings'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const tenant = await transaction.getRecord('tenants', context.tenantId);
    const current = getCompanySettings(tenant);
    // Bank details and the first contract also raise the tenant's version, so staleness is per field.
    for (const [fieldName, previousValue] of previousValues) {
      if (current[fieldName] !== previousValue)
        throw new AppError('stale-version', `${fieldName} changed after the edit started`);
    }

    const { name, baseCurrency, timeZone, logoUrl, ...branding } = { ...current, ...changes };
    if (tenant.isBaseCurrencyLocked && baseCurrency !== tenant.baseCurrency) {
      throw new AppError(
        'base-currency-locked',
        `baseCurrency is locked at ${tenant.baseCurrency}`,
      );
    }
    transaction.updateRecord('tenants', tenant.id, {
      name,
      baseCurrency,
      timeZone,
      logoUrl,
      branding,
    });
    return null;
  });
}
