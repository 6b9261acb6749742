import { isAdmin } from '@tonnebook/shared/permissions';
import { OPEN_LEAD_STATUSES, type Lead, type LeadStatus } from '@tonnebook/shared/records/crm';
import { formatCountry } from '@tonnebook/shared/reference/countries';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useSubmitWrite } from '../../hooks/data/useSubmitWrite';
import { useAction } from '../../hooks/useAction';
import { useLeadWrites } from '../../hooks/useLeads';
import { requestConfirmation } from '../../services/confirmation';
import { buildCommandWrite } from '../../services/writeQueue/writeRequests';
import { goBack } from '../../utils/navigation';
import OverflowMenu from '../layout/OverflowMenu';
import StackScreen from '../layout/StackScreen';
import RelatedWrites from '../offline/RelatedWrites';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import StepDots from '../ui/StepDots';

const PIPELINE_STATUSES: LeadStatus[] = [...OPEN_LEAD_STATUSES, 'Won'];

type Props = { lead: Lead };

export default function LeadDetail({ lead }: Props): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const submitWrite = useSubmitWrite();
  const { buildUpdateWrite } = useLeadWrites();
  const statusAction = useAction((stepIndex: number) =>
    submitWrite(
      buildUpdateWrite(lead, { status: PIPELINE_STATUSES[stepIndex] }, lead.version),
      t('crm.leadSaved'),
    ),
  );
  const deleteAction = useAction(async () => {
    const title = t('crm.deleteLead.title', { company: lead.company });
    await requestConfirmation({
      title,
      message: t('crm.deleteLead.message'),
      confirmLabel: t('crm.deleteLead.action'),
      isDestructive: true,
    });
    await submitWrite(
      buildCommandWrite({ collection: 'leads', recordId: lead.id, label: title }, 'deleteLead', {
        leadId: lead.id,
      }),
      t('crm.deleteLead.done'),
    );
    goBack();
  });

  return (
    <StackScreen
      title={t('crm.lead')}
      headerActions={
        <OverflowMenu
          title={lead.company}
          actions={[
            {
              label: t('crm.editLead'),
              icon: 'create-outline',
              onPress: () => router.push(`/leads/${lead.id}/edit`),
            },
            (isAdmin(member) || lead.ownerId === member.id) && {
              label: t('crm.deleteLead.action'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: deleteAction.run,
            },
          ]}
        />
      }
    >
      <RelatedWrites recordId={lead.id} />
      <Row gap="md">
        <Avatar name={lead.company} size={64} />
        <Column isFlexible>
          <AppText role="heading" variant="title">
            {lead.company}
          </AppText>
          <AppText variant="caption" color="muted">
            {formatCountry(lead.country)}
          </AppText>
        </Column>
      </Row>
      <Card>
        <StepDots
          labels={PIPELINE_STATUSES.map((status) => t(`common.status.${status}`))}
          currentIndex={PIPELINE_STATUSES.indexOf(lead.status)}
          onSelect={statusAction.run}
        />
      </Card>
    </StackScreen>
  );
}
