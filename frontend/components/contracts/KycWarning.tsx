import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/data/useRecord';
import Notice from '../ui/Notice';

type Props = { buyerId: string; isLead?: boolean };

/** A lead has no KYC yet. Nothing is shown for a customer whom the user cannot read. */
export default function KycWarning({ buyerId, isLead = false }: Props): ReactElement | null {
  const { t } = useTranslation();
  const customer = useRecord('customers', isLead ? null : buyerId).data;
  const isUnapproved = customer ? customer.kycStatus !== 'Approved' : isLead;
  return isUnapproved ? (
    <Notice icon="shield-outline" message={t('contracts.detail.kycWarning')} />
  ) : null;
}
