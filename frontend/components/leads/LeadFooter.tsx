import type { Lead } from '@tonnebook/shared/records/crm';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmitWrite } from '../../hooks/data/useSubmitWrite';
import { useAction } from '../../hooks/useAction';
import { useLeadWrites } from '../../hooks/useLeads';
import { requestConfirmation } from '../../services/confirmation';
import { openRecord } from '../../utils/navigation';
import Button from '../ui/Button';
import Row from '../ui/Row';

type Props = { lead: Lead };

export default function LeadFooter({ lead }: Props): ReactElement {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  const { buildConvertWrite } = useLeadWrites();
  const { id, customerId, company } = lead;
  const openCustomer = (): void => openRecord({ collection: 'customers', id });

  const convertAction = useAction(async () => {
    await requestConfirmation({
      title: t('crm.leads.convert.title', { company }),
      message: t('crm.leads.convert.message'),
      confirmLabel: t('crm.leads.convert.confirm'),
    });
    const { isQueued } = await submitWrite(buildConvertWrite(lead), t('crm.leads.convert.done'));
    if (!isQueued) openCustomer();
  });

  function openQuotationForm(): void {
    router.push({
      pathname: '/quotations/new',
      params: customerId ? { customerId } : { leadId: id },
    });
  }

  return (
    <Row>
      <Button
        label={t(customerId ? 'crm.recordType.Customer' : 'crm.leads.convert.action')}
        variant="secondary"
        isLoading={convertAction.isRunning}
        onPress={customerId ? openCustomer : convertAction.run}
      />
      <Button label={t('crm.createQuotation')} isFlexible onPress={openQuotationForm} />
    </Row>
  );
}
