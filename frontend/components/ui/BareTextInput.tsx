import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type ComponentType, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { CONTROL_HEIGHT, SPACING, TEXT_VARIANTS } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { IsInSheetContext } from './IsInSheetContext';

export type BareTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** An unframed text input. Inside a sheet it makes the sheet follow the keyboard. */
export default function BareTextInput(props: BareTextInputProps): ReactElement {
  const theme = useTheme();
  // BottomSheetTextInput throws on blur in a browser.
  const isSheetInput = useContext(IsInSheetContext) && Platform.OS !== 'web';
  const Input = (
    isSheetInput ? BottomSheetTextInput : TextInput
  ) as ComponentType<BareTextInputProps>;
  return (
    <Input
      placeholderTextColor={theme.mutedText}
      cursorColor={theme.tones.primary.text}
      keyboardAppearance={theme.scheme}
      {...props}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        { color: theme.text },
        props.style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    padding: 0,
    fontSize: TEXT_VARIANTS.input.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
