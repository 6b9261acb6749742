import type { ShipmentInput } from '@tonnebook/shared/deals/shipmentInput';
import { formatMoney } from '@tonnebook/shared/format';
import type { Contract } from '@tonnebook/shared/records/contract';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import DecimalField from '../form/DecimalField';
import FieldRow from '../form/FieldRow';
import SelectField from '../form/SelectField';
import TextField from '../form/TextField';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import IconButton from '../ui/IconButton';
import IconCircle from '../ui/IconCircle';
import Row from '../ui/Row';
import ContainerNetWeight from './ContainerNetWeight';

type Props = {
  control: Control<ShipmentInput>;
  contract: Contract;
  index: number;
  onRemove(): void;
};

export default function ContainerFields({
  control,
  contract,
  index,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const position = index + 1;
  const rowName = `containerRows.${index}` as const;
  const weightProps = {
    control,
    kind: 'quantity',
    inputMode: 'numeric',
    unit: t('shipments.container.unit'),
  } as const;
  const gradeOptions = contract.lines.map(({ grade, unitPrice }, lineIndex) => ({
    value: String(lineIndex),
    label: grade,
    description: formatMoney(unitPrice, contract.currency),
  }));
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconCircle icon="cube-outline" tone="info" size={36} />
        <Column isFlexible>
          <AppText variant="bodyStrong">{t('shipments.container.numbered', { position })}</AppText>
        </Column>
        <IconButton
          icon="trash-outline"
          variant="plain"
          label={t('shipments.container.remove', { position })}
          onPress={onRemove}
        />
      </Row>
      <FieldRow>
        <TextField
          control={control}
          name={`${rowName}.number`}
          label={t('shipments.container.number')}
          kind="code"
        />
        <TextField
          control={control}
          name={`${rowName}.seal`}
          label={t('shipments.container.seal')}
          kind="code"
        />
      </FieldRow>
      {gradeOptions.length > 1 && (
        <SelectField
          control={control}
          name={`${rowName}.lineIndex`}
          label={t('trade.grade')}
          options={gradeOptions}
        />
      )}
      <FieldRow>
        <DecimalField
          {...weightProps}
          name={`${rowName}.grossKg`}
          label={t('shipments.container.gross')}
        />
        <DecimalField
          {...weightProps}
          name={`${rowName}.tareKg`}
          label={t('shipments.container.tare')}
        />
      </FieldRow>
      <ContainerNetWeight control={control} index={index} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
