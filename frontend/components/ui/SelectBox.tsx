import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from './AppText';
import FieldFrame, { type FieldFrameProps } from './FieldFrame';
import Icon, { type IconName } from './Icon';

type Props = FieldFrameProps & {
  valueText: string;
  placeholder?: string;
  trailingIcon?: IconName;
  onPress?(): void;
};

/** A field that shows a picked value and opens its picker when pressed. */
export default function SelectBox({
  placeholder,
  trailingIcon = 'chevron-down',
  ...frameProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { valueText } = frameProps;
  const displayedText = valueText || (placeholder ?? t('common.choose'));
  return (
    <FieldFrame {...frameProps} valueText={displayedText}>
      <AppText
        variant="input"
        color={valueText ? 'text' : 'muted'}
        numberOfLines={1}
        style={styles.value}
      >
        {displayedText}
      </AppText>
      <Icon name={trailingIcon} size={18} color="muted" />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
