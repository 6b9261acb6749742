import type { SentKycLink } from '@tonnebook/shared/commands/portal';
import type { Customer } from '@tonnebook/shared/records/crm';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useExecuteCommand } from '../../hooks/data/useExecuteCommand';
import { useAction } from '../../hooks/useAction';
import { useSenderVerification } from '../../hooks/useEmails';
import { requestConfirmation } from '../../services/confirmation';
import Button from '../ui/Button';
import KycLinkSheet from './KycLinkSheet';

type Props = { customer: Customer };

/** It needs a connection: the link exists only in the command's answer, and is never stored. */
export default function SendKycLinkButton({ customer }: Props): ReactElement {
  const { t } = useTranslation();
  const executeCommand = useExecuteCommand();
  const verifySender = useSenderVerification();
  const [sentLink, setSentLink] = useState<SentKycLink>();
  const isFirstLink = customer.kycStatus === 'NotStarted';
  const replacementType = customer.kycStatus === 'Approved' ? 'reverify' : 'resend';

  const sendAction = useAction(async () => {
    if (!isFirstLink) {
      await requestConfirmation({
        title: t(`portal.kyc.${replacementType}.title`, { company: customer.company }),
        message: t(`portal.kyc.${replacementType}.message`),
        confirmLabel: t('portal.kyc.confirmNewLink'),
      });
    }
    if (customer.email) await verifySender();
    setSentLink(await executeCommand('sendKycLink', { customerId: customer.id }));
  });

  return (
    <>
      <Button
        label={t(isFirstLink ? 'portal.kyc.send' : `portal.kyc.${replacementType}.action`)}
        variant={customer.kycSubmittedAt === undefined ? 'secondary' : 'text'}
        isCompact
        isLoading={sendAction.isRunning}
        onPress={sendAction.run}
      />
      {sentLink && (
        <KycLinkSheet customer={customer} link={sentLink} onClose={() => setSentLink(undefined)} />
      )}
    </>
  );
}
