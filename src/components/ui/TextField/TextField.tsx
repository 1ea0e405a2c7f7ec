import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';
import { formatNumber } from '../../../format';
import { useStyles } from '../../../theme';
import { AppText } from '../AppText/AppText';
import { AppTextInput, type AppTextInputProps } from '../AppTextInput/AppTextInput';
import { FieldMessage, type FieldMessageProps } from '../FieldMessage/FieldMessage';
import { IconButton } from '../IconButton/IconButton';
import { buildStyles } from './TextField.styles';

export interface TextFieldProps
  extends Omit<AppTextInputProps, 'style' | 'editable' | 'secureTextEntry'>, FieldMessageProps {
  label: string;
  /** Shows `label` as the placeholder instead of above the field. */
  isLabelHidden?: boolean;
  /** Shows a counter near and past this length. The text is never truncated. */
  characterLimit?: number;
  isPassword?: boolean;
  disabled?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
}

const COUNTER_VISIBILITY_RATIO = 0.8;
const PASSWORD_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  characterLimit = Infinity,
  isPassword = false,
  disabled = false,
  leading,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles(buildStyles);
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const characterCount = inputProps.value.trim().length;
  const isOverLimit = characterCount > characterLimit;
  const hasCounter = characterCount >= characterLimit * COUNTER_VISIBILITY_RATIO;

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          (!!error || isOverLimit) && styles.invalidFrame,
          disabled && styles.disabledFrame,
        ]}
      >
        {leading}
        <AppTextInput
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          editable={!disabled}
          secureTextEntry={isPassword && !isPasswordVisible}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            disabled && styles.disabledInput,
            inputStyle,
          ]}
          {...(isPassword && PASSWORD_INPUT_PROPS)}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            variant="plain"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        )}
        {trailing}
      </View>
      {(!!error || !!hint || hasCounter) && (
        <View style={styles.footer}>
          <View style={styles.message}>
            <FieldMessage error={error} hint={hint} />
          </View>
          {hasCounter && (
            <AppText variant="caption" tone={isOverLimit ? 'danger' : 'secondary'}>
              {`${formatNumber(characterCount)} / ${formatNumber(characterLimit)}`}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}
