import { OPEN_LEAD_STATUSES, type Lead, type LeadStatus } from '@tonnebook/shared/records/crm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmitWrite } from '../../hooks/data/useSubmitWrite';
import { useAction } from '../../hooks/useAction';
import { useLeadWrites } from '../../hooks/useLeads';
import Card from '../ui/Card';
import Notice from '../ui/Notice';
import StepDots from '../ui/StepDots';

const PIPELINE_STATUSES: LeadStatus[] = [...OPEN_LEAD_STATUSES, 'Won'];

type Props = { lead: Lead };

/** The steps from New to Won, each of which sets the status. A Lost lead shows its reason instead. */
export default function LeadPipeline({ lead }: Props): ReactElement {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  const { buildUpdateWrite } = useLeadWrites();
  const statusAction = useAction(async (status: LeadStatus | undefined) => {
    if (status === lead.status) return;
    await submitWrite(buildUpdateWrite(lead, { status }, lead.version), t('crm.leads.saved'));
  });

  if (lead.status === 'Lost') {
    return (
      <Notice
        tone="danger"
        icon="close-circle-outline"
        message={t('crm.leads.lost.notice', { reason: lead.lostReason })}
        action={{ label: t('crm.leads.lost.reopen'), onPress: () => statusAction.run('Contacted') }}
      />
    );
  }
  return (
    <Card>
      <StepDots
        labels={PIPELINE_STATUSES.map((status) => t(`common.status.${status}`))}
        currentIndex={PIPELINE_STATUSES.indexOf(lead.status)}
        onSelect={(stepIndex) => statusAction.run(PIPELINE_STATUSES[stepIndex])}
      />
    </Card>
  );
}
