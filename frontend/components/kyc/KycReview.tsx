import type { Customer } from '@tonnebook/shared/records/crm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsentWrites } from '../../hooks/data/useQueuedWrites';
import { useSubmitWrite } from '../../hooks/data/useSubmitWrite';
import { useAction } from '../../hooks/useAction';
import { buildKycReviewWrite } from '../../hooks/useKyc';
import { useSheetState } from '../../hooks/useSheetState';
import { goBack } from '../../utils/navigation';
import StackScreen from '../layout/StackScreen';
import RelatedWrites from '../offline/RelatedWrites';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Row from '../ui/Row';
import KycStatusSummary from './KycStatusSummary';
import KycSubmissionDetails from './KycSubmissionDetails';
import RejectKycSheet from './RejectKycSheet';

type Props = { customer: Customer };

export default function KycReview({ customer }: Props): ReactElement {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  const draftKey = `kycRejection:${customer.id}`;
  const rejectSheet = useSheetState(draftKey);
  const unsentWrites = useUnsentWrites(
    (write) => write.recordId === customer.id && !write.rejection,
  );
  const approveAction = useAction(async () => {
    await submitWrite(buildKycReviewWrite(customer), t('portal.kyc.approve.done'));
    goBack();
  });

  return (
    <StackScreen
      title={t('portal.kyc.review.title')}
      footer={
        customer.kycStatus === 'Submitted' &&
        unsentWrites.length === 0 && (
          <Row>
            <Button
              label={t('portal.kyc.reject.action')}
              variant="secondary"
              onPress={rejectSheet.open}
            />
            <Button
              label={t('portal.kyc.approve.action')}
              icon="shield-checkmark-outline"
              isFlexible
              isLoading={approveAction.isRunning}
              onPress={approveAction.run}
            />
          </Row>
        )
      }
    >
      <RelatedWrites recordId={customer.id} />
      <AppText role="heading" variant="title">
        {customer.company}
      </AppText>
      <Card>
        <KycStatusSummary customer={customer} />
      </Card>
      <KycSubmissionDetails key={customer.kycSubmittedAt} customerId={customer.id} />
      {rejectSheet.isOpen && (
        <RejectKycSheet customer={customer} draftKey={draftKey} onClose={rejectSheet.close} />
      )}
    </StackScreen>
  );
}
