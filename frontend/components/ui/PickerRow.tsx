import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, SPACING, type Theme } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';
import type { PickerOption } from './pickerOptions';
import Touchable from './Touchable';

type Props = {
  option: PickerOption;
  isSelected: boolean;
  isMultiple?: boolean;
  onSelect(value: string): void;
};

export default function PickerRow({
  option,
  isSelected,
  isMultiple,
  onSelect,
}: Props): ReactElement {
  return (
    <Touchable
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-label={option.label}
      accessibilityHint={option.description}
      aria-checked={isSelected}
      onPress={() => onSelect(option.value)}
      style={useStyles(createStyles).row}
    >
      <Column isFlexible>
        <AppText variant="bodyStrong" color={isSelected ? 'primary' : 'text'}>
          {option.label}
        </AppText>
        {Boolean(option.description) && (
          <AppText variant="caption" color="muted">
            {option.description}
          </AppText>
        )}
      </Column>
      {isSelected && <Icon name="checkmark-circle" size={22} color="primary" />}
      {!isSelected && isMultiple && <Icon name="ellipse-outline" size={22} color="muted" />}
    </Touchable>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    row: {
      minHeight: CONTROL_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingVertical: SPACING.sm,
      borderBottomWidth: 1,
      borderColor: theme.border,
    },
  });
