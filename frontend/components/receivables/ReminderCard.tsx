import type { Receivable } from '@tonnebook/shared/records/billing';
import type { Contract } from '@tonnebook/shared/records/contract';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useSubmitWrite } from '../../hooks/data/useSubmitWrite';
import { useAction } from '../../hooks/useAction';
import { useContractBuyer } from '../../hooks/useContracts';
import { getEmailDraftKey, useEmailWrite, useSenderVerification } from '../../hooks/useEmails';
import { useSheetState } from '../../hooks/useSheetState';
import { openWhatsApp } from '../../services/contactLinks';
import { buildReminderText } from '../../services/deals/receivableText';
import EmailComposerSheet from '../email/EmailComposerSheet';
import FieldRow from '../form/FieldRow';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import IconCircle from '../ui/IconCircle';
import Row from '../ui/Row';

type Props = { receivable: Receivable; contract: Contract; daysOverdue: number };

/** Sends a reminder with one tap. Without the buyer's email address, it opens the composer. */
export default function ReminderCard({ receivable, contract, daysOverdue }: Props): ReactElement {
  const { t } = useTranslation();
  const buyer = useContractBuyer(contract);
  const submitWrite = useSubmitWrite();
  const verifySender = useSenderVerification();
  const buildEmailWrite = useEmailWrite();
  const related = { collection: 'receivables', id: receivable.id } as const;
  const composer = useSheetState(getEmailDraftKey(related));
  const [isEmailSubmitted, setIsEmailSubmitted] = useState(false);
  const email = {
    to: buyer.email,
    subject: t('billing.reminder.subject', { number: receivable.number }),
    body: buildReminderText(receivable, buyer.contactName || buyer.company, useSession()),
  };

  const whatsAppAction = useAction(() => openWhatsApp({ phone: buyer.phone, text: email.body }));
  const emailAction = useAction(async () => {
    await verifySender();
    await submitWrite(
      buildEmailWrite(randomUUID(), { ...email, related }, undefined),
      t('billing.reminder.sent', { email: buyer.email }),
    );
    setIsEmailSubmitted(true);
  });

  return (
    <Card>
      <Row gap="md">
        <IconCircle icon="alarm-outline" tone="danger" />
        <Column isFlexible>
          <AppText variant="bodyStrong" color="danger">
            {t('billing.reminder.title', { count: daysOverdue })}
          </AppText>
          <AppText variant="caption" color="muted">
            {t('billing.reminder.description', { recipient: buyer.email || buyer.company })}
          </AppText>
        </Column>
      </Row>
      <FieldRow>
        <Button
          label={t('billing.reminder.email')}
          icon={isEmailSubmitted ? 'checkmark' : 'mail-outline'}
          variant="secondary"
          isCompact
          isLoading={emailAction.isRunning}
          isDisabled={isEmailSubmitted}
          onPress={buyer.email ? emailAction.run : composer.open}
        />
        <Button
          label={t('billing.reminder.whatsApp')}
          icon="logo-whatsapp"
          variant="secondary"
          isCompact
          onPress={whatsAppAction.run}
        />
      </FieldRow>
      {composer.isOpen && (
        <EmailComposerSheet related={related} defaults={email} onClose={composer.close} />
      )}
    </Card>
  );
}
