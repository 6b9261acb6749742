import { calculateNetKg, formatKilograms } from '@tonnebook/shared/deals/shipmentCargo';
import type { Shipment } from '@tonnebook/shared/records/shipment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { joinTextParts } from '../../services/deals/contractText';
import { getLineGrade } from '../../services/deals/shipmentText';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import SectionTitle from '../ui/SectionTitle';

type Props = { shipment: Shipment };

export default function ContainerList({ shipment }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (shipment.containerRows.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('shipments.fields.containers')} />
      <RowGroup>
        {shipment.containerRows.map((row) => (
          <Column key={row.number} style={styles.row}>
            <Row isSpread isWrapping>
              <AppText variant="bodyStrong" isNumeric selectable>
                {row.number}
              </AppText>
              <AppText variant="bodyStrong" isNumeric>
                {formatKilograms(calculateNetKg(row))}
              </AppText>
            </Row>
            <AppText variant="caption" color="muted" selectable>
              {joinTextParts([
                getLineGrade(shipment, row.lineIndex),
                row.seal && t('shipments.container.sealValue', { seal: row.seal }),
              ])}
            </AppText>
            <AppText variant="caption" color="muted" isNumeric>
              {t('shipments.container.weights', {
                gross: formatKilograms(row.grossKg),
                tare: formatKilograms(row.tareKg),
              })}
            </AppText>
          </Column>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
