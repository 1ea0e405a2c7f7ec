import { parseInteger } from '@tallystar/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, useWindowDimensions, View, type TextInput } from 'react-native';
import { useAppTheme, useStyles } from '../../../theme';
import { AppText, MAX_COMPACT_FONT_SCALE } from '../../ui/AppText/AppText';
import { AppTextInput } from '../../ui/AppTextInput/AppTextInput';
import { FieldMessage, type FieldMessageProps } from '../../ui/FieldMessage/FieldMessage';
import { IconButton } from '../../ui/IconButton/IconButton';
import { buildStyles } from './NumberStepper.styles';

interface NumberStepperProps extends FieldMessageProps {
  label: string;
  /** The typed text. Only the step buttons clamp it to `min` and `max`. */
  value: string;
  onChange: (value: string) => void;
  min: number;
  max: number;
  step?: number;
  /** `row` shows `label` and belongs in a `ListCard`; `large` is a full-width framed field. */
  variant?: 'row' | 'large';
  leading?: ReactNode;
  disabled?: boolean;
}

const DIGIT_WIDTH_EM = 0.7;
const MAX_VISIBLE_DIGITS = 7;

export function NumberStepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  variant = 'row',
  leading,
  disabled = false,
  error,
  hint,
}: NumberStepperProps): ReactElement {
  const { typography } = useAppTheme();
  const styles = useStyles(buildStyles);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_COMPACT_FONT_SCALE);
  const inputRef = useRef<TextInput>(null);
  const isLarge = variant === 'large';
  const { fontSize, fontWeight } = isLarge ? typography.display : typography.heading;
  const inputWidth =
    Math.min(value.length, MAX_VISIBLE_DIGITS) * DIGIT_WIDTH_EM * fontSize * fontScale;
  const numericValue = parseInteger(value) || 0;

  // Steps land on multiples of `step`: with min=1 and step=5, the sequence is 1, 5, 10.
  function setStepIndex(stepIndex: number): void {
    onChange(String(Math.max(min, Math.min(max, stepIndex * step))));
  }

  return (
    <View style={[styles.field, !isLarge && styles.rowField]}>
      <View style={styles.row}>
        {!isLarge && (
          <View style={styles.labelGroup}>
            {leading}
            <AppText
              variant="subheading"
              tone={disabled ? 'secondary' : 'default'}
              style={styles.label}
            >
              {label}
            </AppText>
          </View>
        )}
        <View style={[styles.controls, isLarge && styles.largeControls]}>
          <IconButton
            icon={Minus}
            label={`Decrease ${label}`}
            variant="subtle"
            disabled={disabled || numericValue <= min}
            onPress={() => setStepIndex(Math.ceil(numericValue / step) - 1)}
          />
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => inputRef.current?.focus()}
            style={[isLarge && styles.largeFrame, !!error && styles.invalidFrame]}
          >
            {isLarge && leading}
            <AppTextInput
              ref={inputRef}
              aria-label={label}
              value={value}
              onChangeText={onChange}
              editable={!disabled}
              inputMode="numeric"
              placeholder="0"
              selectTextOnFocus
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={[
                styles.input,
                { fontSize, fontWeight, width: inputWidth },
                disabled && styles.disabledInput,
                !!error && styles.invalidInput,
              ]}
            />
          </Pressable>
          <IconButton
            icon={Plus}
            label={`Increase ${label}`}
            variant="subtle"
            disabled={disabled || numericValue >= max}
            onPress={() => setStepIndex(Math.floor(numericValue / step) + 1)}
          />
        </View>
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
