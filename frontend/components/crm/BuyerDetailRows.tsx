import { formatDateTime } from '@tonnebook/shared/format';
import type { Customer, Lead } from '@tonnebook/shared/records/crm';
import { formatCountry } from '@tonnebook/shared/reference/countries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberNames } from '../../hooks/useMembers';
import DetailRows from './DetailRows';

type Props = { record: Lead | Customer };

export default function BuyerDetailRows({ record }: Props): ReactElement {
  const { t } = useTranslation();
  const getMemberName = useMemberNames();
  const rows = [
    { label: t('crm.fields.contactName'), value: record.contactName },
    { label: t('crm.fields.phone'), value: record.phone },
    { label: t('common.email'), value: record.email },
    { label: t('common.country'), value: formatCountry(record.country) },
    'address' in record
      ? { label: t('crm.fields.address'), value: record.address }
      : { label: t('crm.fields.grades'), value: record.grades.join(', ') },
    { label: t('crm.fields.owner'), value: getMemberName(record.ownerId) },
    { label: t('crm.fields.added'), value: formatDateTime(record.createdAt) },
  ];
  return <DetailRows rows={rows} />;
}
