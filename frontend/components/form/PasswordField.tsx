import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import IconButton from '../ui/IconButton';
import TextField, { type TextFieldProps } from './TextField';

type Props<Values extends FieldValues> = TextFieldProps<Values> & {
  autoComplete: 'current-password' | 'new-password';
};

export default function PasswordField<Values extends FieldValues>(
  props: Props<Values>,
): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      {...props}
      icon="lock-closed-outline"
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <View style={styles.reveal}>
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            variant="plain"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ reveal: { marginRight: -SPACING.md } });
