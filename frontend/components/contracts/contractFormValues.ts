import { contractInputSchema, DEFAULT_TERMS_INPUT } from '@tonnebook/shared/deals/contractInput';
import { idSchema } from '@tonnebook/shared/fieldSchemas';
import { convertToLineInput, EMPTY_LINE_INPUT } from '@tonnebook/shared/lineInput';
import { getBuyerLink } from '@tonnebook/shared/quotations';
import type { Contract } from '@tonnebook/shared/records/contract';
import type { Quotation } from '@tonnebook/shared/records/quotation';
import type { CurrencyCode, IsoDate } from '@tonnebook/shared/values';
import type * as z from 'zod';
import { getNamedPortField } from '../../services/deals/contractText';

export const contractFormSchema = contractInputSchema.extend({ buyerId: idSchema });
export type ContractFormValues = z.infer<typeof contractFormSchema>;

export function buildBlankValues(
  buyerId: string,
  currency: CurrencyCode,
  today: IsoDate,
): ContractFormValues {
  return {
    buyerId,
    traderId: '',
    contractDate: today,
    currency,
    fxToBase: '',
    lines: [EMPTY_LINE_INPUT],
    terms: DEFAULT_TERMS_INPUT,
  };
}

export function buildValuesFromQuotation(quotation: Quotation, today: IsoDate): ContractFormValues {
  const { traderId, currency, incoterm, port, advancePercent, paymentDays, notes } = quotation;
  return {
    ...buildBlankValues(getBuyerLink(quotation).id, currency, today),
    traderId,
    lines: quotation.lines.map(convertToLineInput),
    terms: {
      ...DEFAULT_TERMS_INPUT,
      incoterm,
      [getNamedPortField(incoterm)]: port,
      advancePercent,
      paymentDays: String(paymentDays),
      notes,
    },
  };
}

export function buildValuesFromContract(contract: Contract): ContractFormValues {
  const { customerId, traderId, currency, contractDate, terms } = contract;
  return {
    ...buildBlankValues(customerId, currency, contractDate),
    traderId,
    lines: contract.lines.map(convertToLineInput),
    terms: { ...terms, paymentDays: String(terms.paymentDays) },
  };
}

/** The edited contract's rate while its currency and date are unchanged; otherwise the empty string. */
export function getRetainedRate(
  contract: Contract | undefined,
  { currency, contractDate }: Pick<ContractFormValues, 'currency' | 'contractDate'>,
): string {
  return contract?.currency === currency && contract.contractDate === contractDate
    ? contract.fxToBase
    : '';
}
