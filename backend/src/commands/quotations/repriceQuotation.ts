import { isDeepStrictEqual } from 'node:util';
import type { CommandResult, ParsedInput } from '@tonnebook/shared/commands/index';
import { convertToLineInput } from '@tonnebook/shared/lineInput';
import { priceLines } from '@tonnebook/shared/pricing';
import { getBuyerLink, getQuotationStatus } from '@tonnebook/shared/quotations';
import type { MemberContext } from '../../services/context';
import { loadMarketData } from '../../services/marketData';
import { runOperation } from '../../services/operations';
import { buildBuyerFields } from '../../services/quotations/quotationFields';

export function repriceQuotation(
  context: MemberContext,
  { quotationId }: ParsedInput<'repriceQuotation'>,
): Promise<CommandResult<'repriceQuotation'>> {
  const { member, today } = context;
  return runOperation(context, async (transaction) => {
    const quotation = await transaction.getAccessibleRecord(member, 'quotations', quotationId);
    const { version, currency, total: previousTotal } = quotation;
    if (getQuotationStatus(quotation, today) !== 'Draft') return { version, previousTotal };

    const { collection, id } = getBuyerLink(quotation);
    const lines = quotation.lines.map(convertToLineInput);
    const patch = {
      ...buildBuyerFields(await transaction.getRecord(collection, id), quotation.number),
      ...priceLines(lines, await loadMarketData(transaction, currency, today)),
      issueDate: today,
      // `reassignMemberWork` moves an open quotation without its closed lead.
      traderId: quotation.traderId,
    };
    if (isDeepStrictEqual({ ...quotation, ...patch }, quotation)) return { version, previousTotal };
    transaction.updateRecord('quotations', quotationId, patch);
    return { version: version + 1, previousTotal };
  });
}
