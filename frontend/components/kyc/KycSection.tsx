import { isManager } from '@tonnebook/shared/permissions';
import { canSendKycLink } from '@tonnebook/shared/portal/kyc';
import type { Customer } from '@tonnebook/shared/records/crm';
import type { KycStatus } from '@tonnebook/shared/records/kyc';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Notice from '../ui/Notice';
import SectionTitle from '../ui/SectionTitle';
import StepDots from '../ui/StepDots';
import KycStatusSummary from './KycStatusSummary';
import SendKycLinkButton from './SendKycLinkButton';

const STEP_STATUSES: KycStatus[] = ['Sent', 'Submitted', 'Approved'];

type Props = { customer: Customer };

/** The KYC part of a customer's screen: its progress, and the next step that the user may take. */
export default function KycSection({ customer }: Props): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const { kycStatus, kycRejectionReason } = customer;
  const isAwaitingReview = kycStatus === 'Submitted';

  return (
    <>
      <SectionTitle title={t('portal.kyc.title')} />
      <Card>
        <Column gap="md">
          <KycStatusSummary customer={customer} />
          {kycRejectionReason ? (
            <Notice tone="danger" message={kycRejectionReason} />
          ) : (
            <StepDots
              labels={STEP_STATUSES.map((status) => t(`common.status.${status}`))}
              currentIndex={STEP_STATUSES.indexOf(kycStatus)}
            />
          )}
          {isManager(member) && customer.kycSubmittedAt !== undefined && (
            <Button
              label={t(isAwaitingReview ? 'portal.kyc.review.open' : 'portal.kyc.review.view')}
              variant={isAwaitingReview ? 'primary' : 'secondary'}
              isCompact
              onPress={() => router.push(`/kyc/${customer.id}`)}
            />
          )}
          {canSendKycLink(member, kycStatus) && <SendKycLinkButton customer={customer} />}
        </Column>
      </Card>
    </>
  );
}
