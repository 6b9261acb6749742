import { countDaysBetween } from '@tonnebook/shared/dates';
import { getQuotationStatus } from '@tonnebook/shared/quotations';
import type { Quotation, QuotationStatus } from '@tonnebook/shared/records/quotation';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock';

const LAST_DAY_KEYS = ['today', 'tomorrow'] as const;

interface QuotationValidity {
  status: QuotationStatus;
  /** `undefined` for an Accepted quotation, which never expires. */
  validityText?: string;
  isExpiringSoon?: boolean;
}

export function useQuotationValidity(quotation: Quotation): QuotationValidity {
  const { t } = useTranslation();
  const today = useToday();
  const { validUntil } = quotation;
  const status = getQuotationStatus(quotation, today);
  if (status === 'Accepted') return { status };
  if (status === 'Expired')
    return { status, validityText: t('quotations.validity.expired', { validUntil }) };

  const lastDayKey = LAST_DAY_KEYS[countDaysBetween(today, validUntil)];
  return {
    status,
    validityText: t(`quotations.validity.${lastDayKey ?? 'until'}`, { validUntil }),
    isExpiringSoon: lastDayKey !== undefined,
  };
}
