import type { AgeingBucket, CurrencyAgeing } from '@tonnebook/shared/deals/ageing';
import { formatWholeNumber } from '@tonnebook/shared/deals/amounts';
import { formatAmount } from '@tonnebook/shared/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import HeadlineAmount from '../ui/HeadlineAmount';
import SegmentedBar from '../ui/SegmentedBar';
import StatRow from '../ui/StatRow';

const BUCKET_TONES: Record<AgeingBucket, Tone> = {
  notDue: 'primary',
  upTo30: 'warning',
  upTo60: 'copper',
  over60: 'danger',
};

type Props = { ageing: CurrencyAgeing };

export default function AgeingCard({ ageing: { currency, total, buckets } }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Column>
        <AppText variant="caption" color="muted">
          {t('billing.ageing.outstanding', { currency })}
        </AppText>
        <HeadlineAmount text={formatAmount(total)} />
      </Column>
      <SegmentedBar
        segments={buckets.map(({ bucket, amount }) => ({
          value: Number(amount),
          tone: BUCKET_TONES[bucket],
        }))}
      />
      <StatRow
        stats={buckets.map(({ bucket, amount }) => ({
          value: formatWholeNumber(amount),
          label: t(`billing.ageing.${bucket}`),
        }))}
      />
    </Card>
  );
}
