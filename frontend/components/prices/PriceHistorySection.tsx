import { formatAmount, formatDate } from '@tonnebook/shared/format';
import { isAdmin } from '@tonnebook/shared/permissions';
import { calculatePriceMove } from '@tonnebook/shared/prices/movement';
import type { PricePoint } from '@tonnebook/shared/records/price';
import type { Metal } from '@tonnebook/shared/reference/metals';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useEditedDraftKey } from '../../hooks/useSheetState';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Column from '../ui/Column';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';
import SectionTitle from '../ui/SectionTitle';
import PriceCorrectionSheet from './PriceCorrectionSheet';
import PriceMoveText from './PriceMoveText';

const PAGE_SIZE = 20;

type Props = { metal: Metal; history: PricePoint[] };

export default function PriceHistorySection({ metal, history }: Props): ReactElement {
  const { t } = useTranslation();
  const canCorrect = isAdmin(useSession().member);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const [openDraftKey, setOpenDraftKey] = useState(useEditedDraftKey());
  const getDraftKey = ({ date }: PricePoint): string => `price:${metal}:${date}`;
  const editedPoint = history.find((point) => getDraftKey(point) === openDraftKey);
  const descendingPoints = [...history].reverse();
  return (
    <>
      <Column>
        <SectionTitle title={t('prices.history.title')} />
        {canCorrect && (
          <AppText variant="caption" color="muted">
            {t('prices.history.adminHint')}
          </AppText>
        )}
      </Column>
      <RowGroup>
        {descendingPoints.slice(0, rowCount).map((point, index) => {
          const previousPoint = descendingPoints[index + 1];
          return (
            <ListRow
              key={point.date}
              title={formatDate(point.date)}
              value={formatAmount(point.price)}
              trailing={
                previousPoint && (
                  <PriceMoveText move={calculatePriceMove(previousPoint.price, point.price)} />
                )
              }
              hasChevron={canCorrect}
              onPress={canCorrect ? () => setOpenDraftKey(getDraftKey(point)) : undefined}
            />
          );
        })}
      </RowGroup>
      {history.length > rowCount && (
        <Button
          label={t('common.showMore')}
          variant="text"
          isCompact
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
      {editedPoint && (
        <PriceCorrectionSheet
          metal={metal}
          point={editedPoint}
          history={history}
          draftKey={getDraftKey(editedPoint)}
          onClose={() => setOpenDraftKey(undefined)}
        />
      )}
    </>
  );
}
