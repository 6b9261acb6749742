import { hasErrorCode } from '@tonnebook/shared/errors';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CommissionLinesScreen from '../../../components/commission/CommissionLinesScreen';
import RecordScreen from '../../../components/data/RecordScreen';
import { useCommissionReport } from '../../../hooks/useCommission';
import { useReportMonth } from '../../../hooks/useReportMonth';

export default function CommissionLinesRoute(): ReactElement {
  const { t } = useTranslation();
  const { traderId } = useLocalSearchParams<{ traderId?: string }>();
  const query = useCommissionReport(useReportMonth().month, traderId);
  const isHidden = hasErrorCode(query.error, 'not-found');
  return (
    <RecordScreen
      title={t('reports.commission.title')}
      query={{
        ...query,
        data: isHidden ? null : query.data,
        error: isHidden ? undefined : query.error,
      }}
    >
      {(report) => <CommissionLinesScreen report={report} query={query} traderId={traderId} />}
    </RecordScreen>
  );
}
