import { formatMoney } from '@tonnebook/shared/format';
import type { Quotation } from '@tonnebook/shared/records/quotation';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../services/confirmation';
import { buildCommandWrite, type WriteTarget } from '../services/writeQueue/writeRequests';
import { goBack } from '../utils/navigation';
import { useSubmitWrite } from './data/useSubmitWrite';
import { useAction, type Action } from './useAction';

interface QuotationActions {
  /** Asks first, unless the app itself has sent the quotation. */
  markSent: Action<[options?: { isConfirmed: boolean }]>;
  accept: Action<[]>;
  deleteDraft: Action<[]>;
}

export function useQuotationActions(quotation: Quotation): QuotationActions {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  const { id: quotationId, number, buyerName, total, currency } = quotation;

  function buildTarget(action: 'markSent' | 'accept' | 'delete'): WriteTarget {
    return {
      collection: 'quotations',
      recordId: quotationId,
      label: t(`quotations.${action}.writeLabel`, { number }),
    };
  }

  return {
    markSent: useAction(async (options) => {
      if (!options?.isConfirmed) {
        await requestConfirmation({
          title: t('quotations.markSent.title', { number }),
          message: t('quotations.markSent.message', { buyerName }),
          confirmLabel: t('quotations.markSent.action'),
        });
      }
      const input = { quotationId, expectedTotal: total };
      await submitWrite(
        buildCommandWrite(buildTarget('markSent'), 'markQuotationSent', input),
        t('quotations.markSent.done'),
      );
    }),

    accept: useAction(async () => {
      await requestConfirmation({
        title: t('quotations.accept.title', { number, buyerName }),
        message: t('quotations.accept.message', { total: formatMoney(total, currency) }),
        confirmLabel: t('quotations.accept.confirm'),
      });
      await submitWrite(
        buildCommandWrite(buildTarget('accept'), 'acceptQuotation', { quotationId }),
        t('quotations.accept.done'),
      );
    }),

    deleteDraft: useAction(async () => {
      await requestConfirmation({
        title: t('quotations.delete.title', { number }),
        message: t('quotations.delete.message', { buyerName }),
        confirmLabel: t('quotations.delete.action'),
        isDestructive: true,
      });
      await submitWrite(
        buildCommandWrite(buildTarget('delete'), 'deleteQuotation', { quotationId }),
        t('quotations.delete.done'),
      );
      goBack();
    }),
  };
}
