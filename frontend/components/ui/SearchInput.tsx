import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Theme } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import BareTextInput from './BareTextInput';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';

type Props = { label: string; value: string; onChange(text: string): void; autoFocus?: boolean };

export default function SearchInput({ label, value, onChange, autoFocus }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={useStyles(createStyles).box}>
      <Icon name="search-outline" color="muted" />
      <BareTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={80}
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          variant="plain"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    box: {
      paddingLeft: SPACING.md,
      borderRadius: RADII.control,
      borderWidth: 1,
      borderColor: theme.border,
      backgroundColor: theme.card,
    },
  });
