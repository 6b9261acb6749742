import type { CommissionSummary } from '@tonnebook/shared/commission/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../ui/Notice';

type Props = { summary: CommissionSummary };

export default function OpenMonthNotice({ summary: { month, state } }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (state !== 'Open') return null;
  return (
    <Notice
      tone="info"
      icon="time-outline"
      message={t('reports.commission.openMonth', { month })}
    />
  );
}
