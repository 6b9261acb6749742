import { formatDateTime } from '@tonnebook/shared/format';
import type { Customer } from '@tonnebook/shared/records/crm';
import type { KycStatus } from '@tonnebook/shared/records/kyc';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_TONES } from '../../constants/statusTones';
import { useCurrentMinute } from '../../hooks/useClock';
import { useMemberNames } from '../../hooks/useMembers';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import type { IconName } from '../ui/Icon';
import IconCircle from '../ui/IconCircle';
import Row from '../ui/Row';

const STATUS_ICONS: Record<KycStatus | 'Expired', IconName> = {
  NotStarted: 'shield-outline',
  Sent: 'paper-plane-outline',
  Expired: 'time-outline',
  Submitted: 'document-text-outline',
  Approved: 'shield-checkmark-outline',
  Rejected: 'close-circle-outline',
};

type Props = { customer: Customer };

export default function KycStatusSummary({ customer }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const getMemberName = useMemberNames();
  const { kycStatus, kycLinkExpiresAt, kycSubmittedAt, kycReviewedAt, kycReviewerId } = customer;
  const status = kycLinkExpiresAt && kycLinkExpiresAt <= now ? 'Expired' : kycStatus;
  const instant = kycLinkExpiresAt ?? (status === 'Submitted' ? kycSubmittedAt : kycReviewedAt);

  return (
    <Row gap="md">
      <IconCircle icon={STATUS_ICONS[status]} tone={STATUS_TONES[status]} />
      <Column isFlexible>
        <AppText variant="bodyStrong">{t(`portal.kyc.status.${status}.title`)}</AppText>
        {(status === 'NotStarted' || instant !== undefined) && (
          <AppText variant="caption" color="muted">
            {t(`portal.kyc.status.${status}.message`, {
              time: instant ? formatDateTime(instant) : '',
              reviewer: kycReviewerId ? getMemberName(kycReviewerId) : '',
            })}
          </AppText>
        )}
      </Column>
    </Row>
  );
}
