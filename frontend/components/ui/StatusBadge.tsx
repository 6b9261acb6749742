import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_TONES, type RecordStatus } from '../../constants/statusTones';
import Badge from './Badge';

type Props = { status: RecordStatus };

export default function StatusBadge({ status }: Props): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`common.status.${status}`)} tone={STATUS_TONES[status]} />;
}
