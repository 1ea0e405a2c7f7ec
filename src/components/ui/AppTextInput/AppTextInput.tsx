import { useContext, useLayoutEffect, useState, type ReactElement, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { UserActivityContext } from '../../../hooks/ui/userActivityContext';
import { useAppTheme, useStyles } from '../../../theme';
import { MAX_BODY_FONT_SCALE } from '../AppText/AppText';
import { buildStyles } from './AppTextInput.styles';

/** `maxLength` is omitted because it truncates pasted text without telling the user. */
export interface AppTextInputProps extends Omit<TextInputProps, 'maxLength'> {
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

/** A controlled, themed text input without a frame. */
export function AppTextInput({
  value,
  onChangeText,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { colors, colorScheme } = useAppTheme();
  const styles = useStyles(buildStyles);
  const recordUse = useContext(UserActivityContext);

  // In a sheet, `value` arrives through the portal one commit after the edit. TextInput would write
  // the stale `value` back to the native view, which moves the caret and ends IME composition, so
  // `pendingText` replaces `value` for that one commit.
  const [pendingText, setPendingText] = useState<string | null>(null);
  useLayoutEffect(() => {
    if (pendingText !== null) setPendingText(null);
  }, [pendingText]);

  function handleChangeText(text: string): void {
    recordUse();
    setPendingText(text);
    onChangeText(text);
  }

  return (
    <TextInput
      value={pendingText ?? value}
      onChangeText={handleChangeText}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_BODY_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      // Android draws this color opaque behind the selected text. iOS also uses it for the caret.
      selectionColor={Platform.OS === 'android' ? colors.tint : colors.primaryBright}
      cursorColor={colors.primaryBright}
      selectionHandleColor={colors.primaryBright}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}
