import type { Buyer } from '@tonnebook/shared/crm/buyers';
import type { Customer } from '@tonnebook/shared/records/crm';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isNoteDraftKey } from '../../hooks/useNotes';
import { useEditedDraftKey } from '../../hooks/useSheetState';
import { openRecord } from '../../utils/navigation';
import BuyerDetailRows from '../crm/BuyerDetailRows';
import BuyerHeader from '../crm/BuyerHeader';
import BuyerMenu from '../crm/BuyerMenu';
import BuyerQuotations from '../crm/BuyerQuotations';
import KycSection from '../kyc/KycSection';
import StackScreen from '../layout/StackScreen';
import CustomerBalanceSection from '../receivables/CustomerBalanceSection';
import OpenTaskGroup from '../tasks/OpenTaskGroup';
import Timeline from '../timeline/Timeline';
import type { SheetAction } from '../ui/ActionSheet';
import Button from '../ui/Button';
import SectionTitle from '../ui/SectionTitle';
import SegmentTabs from '../ui/SegmentTabs';
import CustomerContracts from './CustomerContracts';

const CUSTOMER_TABS = ['overview', 'deals', 'activity'] as const;
type CustomerTab = (typeof CUSTOMER_TABS)[number];

type Props = { customer: Customer };

export default function CustomerDetail({ customer }: Props): ReactElement {
  const { t } = useTranslation();
  const isEditingNote = isNoteDraftKey(useEditedDraftKey());
  const [tab, setTab] = useState<CustomerTab>(isEditingNote ? 'activity' : 'overview');
  const { id: customerId, leadId } = customer;
  const buyer: Buyer = { ...customer, type: 'Customer' };
  const openForm = (pathname: string): void => router.push({ pathname, params: { customerId } });
  const leadAction: SheetAction | false = leadId !== null && {
    label: t('crm.customers.openLead'),
    icon: 'people-outline',
    onPress: () => openRecord({ collection: 'leads', id: leadId }),
  };

  return (
    <StackScreen
      title={t('crm.recordType.Customer')}
      headerActions={
        <BuyerMenu buyer={buyer} isConverted={leadId !== null} extraAction={leadAction} />
      }
      footer={
        <Button label={t('crm.createQuotation')} onPress={() => openForm('/quotations/new')} />
      }
    >
      <BuyerHeader buyer={buyer} />
      <OpenTaskGroup linkedId={customerId} />
      <SegmentTabs<CustomerTab>
        options={CUSTOMER_TABS.map((value) => ({ value, label: t(`crm.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'overview' && (
        <>
          <KycSection customer={customer} />
          <CustomerBalanceSection customer={customer} />
          <SectionTitle title={t('crm.customers.companyData')} />
          <BuyerDetailRows record={customer} />
        </>
      )}
      {tab === 'deals' && (
        <>
          <SectionTitle
            title={t('navigation.deals.contracts')}
            action={{
              label: t('crm.customers.newContract'),
              onPress: () => openForm('/contracts/new'),
            }}
          />
          <CustomerContracts customerId={customerId} />
          <SectionTitle title={t('navigation.deals.quotations')} />
          <BuyerQuotations buyerField="customerId" buyerId={customerId} />
        </>
      )}
      {tab === 'activity' && (
        <Timeline buyer={buyer} addedAt={leadId ? undefined : customer.createdAt} />
      )}
    </StackScreen>
  );
}
