import { buildPipelineQuery } from '@tonnebook/shared/dashboard/metrics';
import { OPEN_LEAD_STATUSES } from '@tonnebook/shared/records/crm';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_TONES } from '../../constants/statusTones';
import { usePipelineCounts } from '../../hooks/useDashboard';
import QueryView from '../data/QueryView';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Row from '../ui/Row';
import SegmentedBar from '../ui/SegmentedBar';
import StatRow from '../ui/StatRow';
import DrillDownSheet from './DrillDownSheet';

type Props = { traderId: string | undefined };

export default function PipelineCard({ traderId }: Props): ReactElement {
  const { t } = useTranslation();
  const [openStatus, setOpenStatus] = useState<(typeof OPEN_LEAD_STATUSES)[number]>();
  return (
    <QueryView query={usePipelineCounts(traderId)} isCompact>
      {(stages) => (
        <Card>
          <Row isSpread>
            <AppText role="heading" variant="subheading" isShrinkable>
              {t('dashboard.pipeline.title')}
            </AppText>
            <AppText variant="caption" color="muted">
              {t('dashboard.pipeline.openCount', {
                count: Object.values(stages).reduce((total, stage) => total + stage.count, 0),
              })}
            </AppText>
          </Row>
          <SegmentedBar
            segments={OPEN_LEAD_STATUSES.map((status) => ({
              value: stages[status].count,
              tone: STATUS_TONES[status],
            }))}
          />
          <StatRow
            stats={OPEN_LEAD_STATUSES.map((status) => ({
              value: String(stages[status].count),
              label: t(`common.status.${status}`),
              onPress: () => setOpenStatus(status),
            }))}
          />
          {openStatus && (
            <DrillDownSheet
              title={`${t('dashboard.pipeline.title')} · ${t(`common.status.${openStatus}`)}`}
              explanation={t('dashboard.explanation.pipeline', { count: stages[openStatus].count })}
              query={buildPipelineQuery(openStatus, traderId)}
              onClose={() => setOpenStatus(undefined)}
            />
          )}
        </Card>
      )}
    </QueryView>
  );
}
