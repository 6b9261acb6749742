import { hasNoRate } from '@tonnebook/shared/commission/lines';
import type { ReportLine } from '@tonnebook/shared/commission/report';
import { formatMoney } from '@tonnebook/shared/format';
import type { CommissionLineStatus } from '@tonnebook/shared/records/commission';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STATUS_TONES } from '../../constants/statusTones';
import { RADII, SPACING, type Theme, type Tone } from '../../constants/theme';
import { useSession } from '../../contexts/SessionContext';
import { useStyles } from '../../contexts/ThemeContext';
import {
  formatInvoiceStatus,
  formatLineReason,
  formatShipmentLabel,
  listCalculationSteps,
} from '../../services/reports/commissionText';
import { openRecord } from '../../utils/navigation';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Column from '../ui/Column';
import ListRow from '../ui/ListRow';
import Row from '../ui/Row';
import AmountRow from './AmountRow';
import NoRateNotice from './NoRateNotice';
import type { PolicyTarget } from './PolicySheet';

const LINE_TONES: Partial<Record<CommissionLineStatus, Tone>> = {
  Credited: 'primary',
  Adjustment: 'violet',
};

type Props = { line: ReportLine; showsTrader: boolean; onSetRate(target: PolicyTarget): void };

export default memo(function LineCard({ line, showsTrader, onSetRate }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { baseCurrency } = useSession().tenant;
  const { calculation, shipmentId, status } = line;
  const statusLabel = t(`reports.commission.status.${status}`);
  const traderSuffix = showsTrader ? ` · ${line.traderName}` : '';
  const reason = (
    <AppText variant="caption" color="muted">
      {formatLineReason(line)}
    </AppText>
  );

  if (!calculation || !shipmentId) {
    return (
      <Card>
        <AmountRow
          label={statusLabel + traderSuffix}
          value={formatMoney(line.amountBase, baseCurrency)}
          isResult
        />
        {reason}
      </Card>
    );
  }
  return (
    <Card>
      <View style={styles.header}>
        <ListRow
          title={calculation.customerName}
          subtitle={formatShipmentLabel(calculation) + traderSuffix}
          onPress={() => openRecord({ collection: 'shipments', id: shipmentId })}
        />
      </View>
      <Row isWrapping>
        {hasNoRate(line) && !line.adjustment ? (
          <Badge label={t('reports.commission.noRate')} tone="warning" />
        ) : (
          <Badge label={statusLabel} tone={LINE_TONES[status] ?? 'neutral'} />
        )}
        <Badge
          label={formatInvoiceStatus(line)}
          tone={STATUS_TONES[line.invoice?.status ?? 'Void']}
        />
      </Row>
      {reason}
      <Column gap="xs" style={styles.calculation}>
        {listCalculationSteps(line, baseCurrency).map(({ operator, label, value }) => (
          <View key={label} style={operator === '=' && styles.result}>
            <AmountRow
              label={label}
              value={`${operator} ${value}`.trim()}
              isResult={operator === '='}
            />
          </View>
        ))}
      </Column>
      {line.needsPolicy && (
        <NoRateNotice trader={line} contractDate={calculation.contractDate} onSetRate={onSetRate} />
      )}
    </Card>
  );
});

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    header: { marginVertical: -SPACING.sm },
    calculation: { padding: SPACING.md, borderRadius: RADII.control, backgroundColor: theme.input },
    result: {
      marginTop: SPACING.xs,
      paddingTop: SPACING.sm,
      borderTopWidth: 1,
      borderColor: theme.border,
    },
  });
