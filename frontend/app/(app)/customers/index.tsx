import type { KycStatus } from '@tonnebook/shared/records/kyc';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteStatusFilters } from '../../../components/crm/useRouteStatusFilters';
import CustomerRow from '../../../components/customers/CustomerRow';
import RecordList from '../../../components/data/RecordList';
import ExportRecordsSheet from '../../../components/imports/ExportRecordsSheet';
import ListToolbar from '../../../components/layout/ListToolbar';
import StackScreen from '../../../components/layout/StackScreen';
import EmptyState from '../../../components/ui/EmptyState';
import IconButton from '../../../components/ui/IconButton';
import { useRecords } from '../../../hooks/data/useRecords';
import { buildCustomersQuery } from '../../../hooks/useCustomers';
import { useSheetState } from '../../../hooks/useSheetState';

const KYC_STATUSES: KycStatus[] = ['Submitted', 'Approved', 'Sent', 'NotStarted', 'Rejected'];

export default function CustomersScreen(): ReactElement {
  const { t } = useTranslation();
  const filters = useRouteStatusFilters('kycStatus', KYC_STATUSES);
  const customers = useRecords(buildCustomersQuery(filters));
  const exportSheet = useSheetState();
  const addAction = { label: t('crm.customers.add'), onPress: () => router.push('/customers/new') };

  return (
    <StackScreen
      title={t('crm.customers.title')}
      headerActions={
        <IconButton
          icon="download-outline"
          label={t('crm.customers.export')}
          onPress={exportSheet.open}
        />
      }
      toolbar={
        <ListToolbar
          filters={filters}
          searchLabel={t('crm.searchCompany')}
          statuses={KYC_STATUSES}
          addAction={addAction}
        />
      }
      hasOwnList
    >
      <RecordList
        list={customers}
        filters={filters}
        renderRow={(customer) => <CustomerRow customer={customer} />}
        emptyState={
          <EmptyState
            icon="business-outline"
            title={t('crm.customers.empty.title')}
            message={t('crm.customers.empty.message')}
            action={addAction}
          />
        }
      />
      {exportSheet.isOpen && <ExportRecordsSheet kind="customers" onClose={exportSheet.close} />}
    </StackScreen>
  );
}
