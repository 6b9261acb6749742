import { addDays } from '@tonnebook/shared/dates';
import { isContractClosed } from '@tonnebook/shared/deals/contractProgress';
import { AppError } from '@tonnebook/shared/errors';
import type { Contract } from '@tonnebook/shared/records/contract';
import type { IsoDate } from '@tonnebook/shared/values';
import type { RecordTransaction } from '../recordTransaction';
import { issueReceivable, type CalendarContext } from './receivables';

export function assertContractNotClosed(contract: Contract): void {
  if (isContractClosed(contract)) {
    throw new AppError(
      'contract-closed',
      `Contract ${contract.number} is cancelled or closed short`,
    );
  }
}

export function assertNotBeforeContractDate(date: IsoDate, contractDate: IsoDate): void {
  if (date < contractDate) {
    throw new AppError(
      'date-before-contract',
      `date ${date} is before contractDate ${contractDate}`,
      { contractDate },
    );
  }
}

/** Raises the proforma of a contract that has an advance, with the id in `contract.proformaId`. */
export async function issueProforma(
  transaction: RecordTransaction,
  context: CalendarContext,
  contract: Contract,
): Promise<void> {
  if (!contract.proformaId) return;
  await issueReceivable(transaction, context, contract, {
    id: contract.proformaId,
    kind: 'Proforma',
    amount: contract.advanceAmount,
    issueDate: contract.contractDate,
    dueDate: addDays(contract.contractDate, contract.terms.paymentDays),
  });
}
