import { randomUUID } from 'node:crypto';
import { isPositiveDecimal } from '@tonnebook/shared/deals/amounts';
import type { ContractInput } from '@tonnebook/shared/deals/contractInput';
import { resolveFxToBase } from '@tonnebook/shared/deals/contractRate';
import {
  applyAgreedPricing,
  buildContractValues,
  type AgreedPricing,
  type ContractValues,
} from '@tonnebook/shared/deals/contractValues';
import { AppError } from '@tonnebook/shared/errors';
import { isManager, type Viewer } from '@tonnebook/shared/permissions';
import type { Contract } from '@tonnebook/shared/records/contract';
import type { MemberContext } from '../context';
import { findExchangeRate } from '../exchangeRates';
import { loadMarketData } from '../marketData';
import type { RecordReader } from '../recordReader';

interface EditOptions {
  defaultTraderId: string;
  agreedPricing: AgreedPricing | undefined;
  /** Lets a Trader's edit keep a stored rate that differs from the table's. */
  isRateUnchanged?: boolean;
}

async function assertTraderAssignable(
  records: RecordReader,
  viewer: Viewer,
  traderId: string,
): Promise<void> {
  if (traderId === viewer.id) return;
  if (!isManager(viewer))
    throw new AppError(
      'permission-denied',
      `Only a Manager can set traderId to another member, received ${traderId}`,
    );
  const trader = await records.getRecord('members', traderId);
  if (!trader.active)
    throw new AppError('contract-trader-inactive', `Member ${traderId} is not active`);
}

/** Prices `input` and returns the contract fields that can change until the contract is frozen. */
export async function buildEditableFields(
  records: RecordReader,
  { member, tenant }: MemberContext,
  input: ContractInput,
  { defaultTraderId, agreedPricing, isRateUnchanged = false }: EditOptions,
): Promise<ContractValues & Pick<Contract, 'traderId' | 'proformaId' | 'isFrozen'>> {
  const { currency, contractDate } = input;
  const { baseCurrency } = tenant;
  const traderId = input.traderId || defaultTraderId;
  await assertTraderAssignable(records, member, traderId);

  const fxToBase = resolveFxToBase({
    currency,
    baseCurrency,
    tableRate: await findExchangeRate(records, currency, baseCurrency, contractDate),
    enteredRate: input.fxToBase,
    canOverride: isManager(member) || isRateUnchanged,
  });
  const market = applyAgreedPricing(
    await loadMarketData(records, currency, contractDate),
    agreedPricing,
  );
  const values = buildContractValues(input, market, fxToBase);
  const hasAdvance = isPositiveDecimal(values.advanceAmount);
  return {
    ...values,
    traderId,
    proformaId: hasAdvance ? randomUUID() : null,
    isFrozen: hasAdvance,
  };
}
