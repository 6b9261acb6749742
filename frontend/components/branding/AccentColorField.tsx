import type { CompanySettings } from '@tonnebook/shared/commands/company';
import { ACCENT_COLOR_PRESETS } from '@tonnebook/shared/records/branding';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIGHT_THEME, MIN_TOUCH_SIZE, RADII, type Theme } from '../../constants/theme';
import { ThemeContext, useStyles } from '../../contexts/ThemeContext';
import TextField from '../form/TextField';
import { useField } from '../form/useField';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';

type Props = { control: Control<CompanySettings> };

export default function AccentColorField({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { value, onChange } = useField({ control, name: 'accentColor' });

  return (
    <>
      <Row
        role="radiogroup"
        aria-label={t('company.fields.suggestedColors')}
        gap="xs"
        isSpread
        isWrapping
      >
        {ACCENT_COLOR_PRESETS.map(({ name, color }) => {
          const isSelected = color === value?.toUpperCase();
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`company.colors.${name}`)}
              aria-checked={isSelected}
              onPress={() => onChange(color)}
              style={[styles.swatch, { backgroundColor: color }]}
            >
              {/* Every preset is dark, so the check mark is white in both themes. */}
              <ThemeContext value={LIGHT_THEME}>
                {isSelected && <Icon name="checkmark" size={22} color="onPrimary" />}
              </ThemeContext>
            </Touchable>
          );
        })}
      </Row>
      <TextField
        control={control}
        name="accentColor"
        label={t('company.fields.accentColor')}
        hint={t('company.fields.accentColorHint')}
        kind="code"
      />
    </>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    swatch: {
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      borderWidth: 2,
      borderColor: theme.border,
    },
  });
