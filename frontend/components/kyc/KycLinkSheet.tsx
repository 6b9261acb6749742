import type { SentKycLink } from '@tonnebook/shared/commands/portal';
import { KYC_LINK_VALIDITY_DAYS } from '@tonnebook/shared/portal/kyc';
import type { Customer } from '@tonnebook/shared/records/crm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import ShareLinkPanel from '../sharing/ShareLinkPanel';
import Notice from '../ui/Notice';
import Sheet from '../ui/Sheet';

type Props = { customer: Customer; link: SentKycLink; onClose(): void };

export default function KycLinkSheet({ customer, link, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { tenant } = useSession();
  const { url, emailStatus } = link;
  return (
    <Sheet title={t('portal.kyc.link.title')} onClose={onClose}>
      <Notice
        tone={emailStatus === 'Sent' ? 'primary' : 'warning'}
        message={t(`portal.kyc.link.emailStatus.${emailStatus ?? 'none'}`, {
          email: customer.email,
        })}
      />
      <ShareLinkPanel
        subject={t('portal.kyc.link.subject', { seller: tenant.name })}
        message={t('portal.kyc.link.message', {
          seller: tenant.name,
          company: customer.company,
          dayCount: KYC_LINK_VALIDITY_DAYS,
          url,
        })}
        url={url}
        phone={customer.phone}
      />
    </Sheet>
  );
}
