import { formatAmount } from '@tonnebook/shared/format';
import { isOldPrice } from '@tonnebook/shared/pricing';
import type { PriceQuote } from '@tonnebook/shared/records/price';
import { METAL_SYMBOLS, type Metal } from '@tonnebook/shared/reference/metals';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useToday } from '../../hooks/useClock';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';
import Touchable from '../ui/Touchable';
import { getLatestMove, MOVE_TONES } from './priceDisplay';
import QuoteStatus from './QuoteStatus';
import Sparkline from './Sparkline';

const SPARKLINE_POINT_COUNT = 8;
const SPARKLINE_HEIGHT = 26;
const TEXT_COLUMN_WIDTH = 80;

type Props = { metal: Metal; quote: PriceQuote | undefined };

function PriceRow({ metal, quote }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const name = t(`common.metal.${metal}`);
  const symbol = <IconCircle text={METAL_SYMBOLS[metal]} />;
  if (!quote) return <ListRow leading={symbol} title={name} subtitle={t('prices.noPrice')} />;

  const isOld = isOldPrice(quote.priceDate, today);
  const direction = isOld ? 'flat' : (getLatestMove(quote)?.direction ?? 'flat');
  return (
    <Touchable onPress={() => router.push(`/prices/${metal}`)} style={styles.row}>
      {symbol}
      <AppText
        variant="bodyStrong"
        style={[styles.name, { flexBasis: TEXT_COLUMN_WIDTH * fontScale }]}
      >
        {name}
      </AppText>
      <View style={styles.sparkline}>
        <Sparkline
          points={quote.recentPoints.slice(-SPARKLINE_POINT_COUNT)}
          tone={MOVE_TONES[direction]}
          height={SPARKLINE_HEIGHT}
        />
      </View>
      <Column align="end" style={styles.figures}>
        <AppText variant="bodyStrong" color={isOld ? 'muted' : 'text'} isNumeric>
          {formatAmount(quote.priceUsdPerTonne)}
        </AppText>
        <QuoteStatus quote={quote} />
      </Column>
    </Touchable>
  );
}

export default memo(PriceRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  name: { flexGrow: 1, flexShrink: 1, marginLeft: SPACING.xs },
  // It takes free space before the name does.
  sparkline: { flexGrow: 100, flexBasis: 0, maxWidth: 64 },
  figures: { minWidth: TEXT_COLUMN_WIDTH },
});
