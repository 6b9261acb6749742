import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CURRENCY_OPTIONS } from '../form/referenceOptions';
import SelectField from '../form/SelectField';
import type { FieldBinding } from '../form/useField';
import Row from '../ui/Row';

const MAIN_FIELD_WIDTH = 160;
const CURRENCY_FIELD_WIDTH = 96;

type Props<Values extends FieldValues> = FieldBinding<Values> & { children: ReactElement };

/** A wide field with a narrow currency picker beside it. Large text stacks them. */
export default function CurrencyRow<Values extends FieldValues>({
  children,
  ...binding
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="md" isWrapping style={styles.row}>
      <View style={[styles.mainField, { flexBasis: MAIN_FIELD_WIDTH * fontScale }]}>
        {children}
      </View>
      <View style={{ flexBasis: CURRENCY_FIELD_WIDTH * fontScale }}>
        <SelectField
          {...binding}
          label={t('common.currency')}
          options={CURRENCY_OPTIONS}
          pickerName="currency"
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  mainField: { flexGrow: 1, flexShrink: 1 },
});
