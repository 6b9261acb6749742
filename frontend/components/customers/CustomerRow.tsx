import type { Customer } from '@tonnebook/shared/records/crm';
import { formatCountry } from '@tonnebook/shared/reference/countries';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openRecord } from '../../utils/navigation';
import PendingBadge from '../offline/PendingBadge';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import ListRow from '../ui/ListRow';
import StatusBadge from '../ui/StatusBadge';

type Props = { customer: Customer };

export default memo(function CustomerRow({ customer }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, company, contactName, country, kycStatus } = customer;
  return (
    <ListRow
      title={company}
      subtitle={[contactName, formatCountry(country)].filter(Boolean).join(' · ')}
      leading={<Avatar name={company} />}
      trailing={
        <>
          <AppText variant="small" color="muted">
            {t('crm.customers.kyc')}
          </AppText>
          <StatusBadge status={kycStatus} />
          <PendingBadge recordId={id} />
        </>
      }
      hasChevron={false}
      onPress={() => openRecord({ collection: 'customers', id })}
    />
  );
});
