import { formatAmount } from '@tonnebook/shared/format';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useIsOnline } from '../../hooks/useConnection';
import { previewLine } from '../../hooks/useMarketData';
import { formatLmeFormula } from '../../services/lmeFormula';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import type { LineProps } from './lineForm';
import OldPriceNotice from './OldPriceNotice';
import PricingErrorNotice from './PricingErrorNotice';

type Props = LineProps & { onNavigate?(): void };

/** The live unit price and total of a line, or the reason why it has none. */
export default function LinePrice({
  methods,
  index,
  market,
  onNavigate,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const isOnline = useIsOnline();
  const { line, error } = previewLine(
    useWatch({ control: methods.control, name: `lines.${index}` }),
    market,
  );
  if (error && market.isLoaded) return <PricingErrorNotice error={error} onNavigate={onNavigate} />;
  if (error && !isOnline) return <Notice message={t('trade.pricedWhenOnline')} />;
  if (!line) return null;

  const tone = line.lme ? 'copper' : 'primary';
  return (
    <>
      <Column aria-live="polite" style={[styles.panel, { backgroundColor: tones[tone].surface }]}>
        <Row isSpread isWrapping>
          <AppText variant="bodyStrong" color={tone} isNumeric>
            {t('trade.pricePerTonne', { unitPrice: line.unitPrice, currency: market.currency })}
          </AppText>
          <AppText variant="bodyStrong" color={tone} isNumeric>
            {formatAmount(line.total)}
          </AppText>
        </Row>
        {line.lme && (
          <AppText variant="small" color={tone} isNumeric>
            {formatLmeFormula(line.lme, 'short')}
          </AppText>
        )}
      </Column>
      <OldPriceNotice lines={[line]} />
    </>
  );
}

const styles = StyleSheet.create({ panel: { padding: SPACING.md, borderRadius: RADII.control } });
