import type { Buyer } from '@tonnebook/shared/crm/buyers';
import type { Lead } from '@tonnebook/shared/records/crm';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheetState } from '../../hooks/useSheetState';
import BuyerDetailRows from '../crm/BuyerDetailRows';
import BuyerHeader from '../crm/BuyerHeader';
import BuyerMenu from '../crm/BuyerMenu';
import BuyerQuotations from '../crm/BuyerQuotations';
import StackScreen from '../layout/StackScreen';
import OpenTaskGroup from '../tasks/OpenTaskGroup';
import Timeline from '../timeline/Timeline';
import type { SheetAction } from '../ui/ActionSheet';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import SegmentTabs from '../ui/SegmentTabs';
import LeadFooter from './LeadFooter';
import LeadPipeline from './LeadPipeline';
import LostReasonSheet from './LostReasonSheet';

const LEAD_TABS = ['activity', 'details', 'quotations'] as const;
type LeadTab = (typeof LEAD_TABS)[number];

type Props = { lead: Lead };

export default function LeadDetail({ lead }: Props): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<LeadTab>('activity');
  const lostDraftKey = `lostReason:${lead.id}`;
  const lostSheet = useSheetState(lostDraftKey);
  const buyer: Buyer = { ...lead, type: 'Lead' };
  const isConverted = lead.customerId !== null;
  const lostAction: SheetAction = {
    label: t('crm.leads.lost.action'),
    icon: 'close-circle-outline',
    onPress: lostSheet.open,
  };

  return (
    <StackScreen
      title={t('crm.recordType.Lead')}
      headerActions={
        <BuyerMenu
          buyer={buyer}
          isConverted={isConverted}
          extraAction={lead.status !== 'Lost' && lostAction}
        />
      }
      footer={<LeadFooter lead={lead} />}
    >
      <BuyerHeader buyer={buyer} />
      <LeadPipeline lead={lead} />
      <OpenTaskGroup linkedId={lead.id} />
      <SegmentTabs<LeadTab>
        options={LEAD_TABS.map((value) => ({ value, label: t(`crm.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'activity' && <Timeline buyer={buyer} addedAt={lead.createdAt} />}
      {tab === 'details' && <BuyerDetailRows record={lead} />}
      {tab === 'details' && lead.notes !== '' && (
        <Card>
          <AppText variant="label" color="muted">
            {t('crm.fields.notes')}
          </AppText>
          <AppText selectable>{lead.notes}</AppText>
        </Card>
      )}
      {tab === 'quotations' && (
        <BuyerQuotations buyerField={isConverted ? 'customerId' : 'leadId'} buyerId={lead.id} />
      )}
      {lostSheet.isOpen && (
        <LostReasonSheet lead={lead} draftKey={lostDraftKey} onClose={lostSheet.close} />
      )}
    </StackScreen>
  );
}
