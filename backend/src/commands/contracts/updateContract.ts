import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { AppError } from '@tonnebook/shared/errors';
import type { MemberContext } from '../../services/context';
import { buildEditableFields } from '../../services/deals/contractFields';
import { assertContractNotClosed, issueProforma } from '../../services/deals/contracts';
import { runOperation } from '../../services/operations';
import { assertCurrentVersion } from '../../services/recordMetadata';

export function updateContract(
  context: MemberContext,
  input: ParsedInput<'updateContract'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const contract = await transaction.getAccessibleRecord(
      context.member,
      'contracts',
      input.contractId,
    );
    assertContractNotClosed(contract);
    if (contract.isFrozen)
      throw new AppError(
        'contract-frozen',
        `Contract ${contract.number} has a receivable or shipment`,
      );
    assertCurrentVersion(contract, input.version);

    const fields = await buildEditableFields(transaction, context, input.contract, {
      defaultTraderId: contract.traderId,
      agreedPricing: contract,
      isRateUnchanged: (['currency', 'contractDate', 'fxToBase'] as const).every(
        (field) => input.contract[field] === contract[field],
      ),
    });
    transaction.updateRecord('contracts', contract.id, fields);
    await issueProforma(transaction, context, { ...contract, ...fields });
    return null;
  });
}
