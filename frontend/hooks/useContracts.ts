import { isPositiveDecimal } from '@tonnebook/shared/deals/amounts';
import type { BuyerContact, Contract } from '@tonnebook/shared/records/contract';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../services/confirmation';
import { joinTextParts } from '../services/deals/contractText';
import { buildCommandWrite } from '../services/writeQueue/writeRequests';
import { useRecord } from './data/useRecord';
import { useSubmitWrite } from './data/useSubmitWrite';
import { useAction, type Action } from './useAction';

export type ContractBuyer = BuyerContact & { company: string };

/** The customer's current contact details, or the contract's copy when the user cannot read them. */
export function useContractBuyer(contract: Contract): ContractBuyer {
  const customer = useRecord('customers', contract.customerId).data;
  return { ...(customer ?? contract.buyerContact), company: contract.customerName };
}

const CLOSING_COMMANDS = { cancel: 'cancelContract', closeShort: 'closeContractShort' } as const;

/** Asks for confirmation, then cancels the contract or closes it short. */
export function useCloseContract(contract: Contract): Action<[keyof typeof CLOSING_COMMANDS]> {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  const { id, number, currency, shippedTonnes: tonnes, undeductedAdvance: amount } = contract;
  const messages = {
    cancel: t('contracts.cancel.message'),
    closeShort: isPositiveDecimal(amount)
      ? t('contracts.closeShort.messageWithAdvance', { tonnes, currency, amount })
      : t('contracts.closeShort.message', { tonnes }),
  };

  return useAction(async (kind: keyof typeof CLOSING_COMMANDS) => {
    const confirmLabel = t(`contracts.${kind}.action`);
    await requestConfirmation({
      title: t(`contracts.${kind}.title`, { number }),
      message: messages[kind],
      confirmLabel,
      isDestructive: true,
    });
    const label = joinTextParts([confirmLabel, number]);
    await submitWrite(
      buildCommandWrite({ collection: 'contracts', recordId: id, label }, CLOSING_COMMANDS[kind], {
        contractId: id,
      }),
      t(`contracts.${kind}.done`),
    );
  });
}
