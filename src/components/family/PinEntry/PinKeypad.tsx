import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppTheme, useStyles } from '../../../theme';
import { AppPressable } from '../../ui/AppPressable/AppPressable';
import { AppText } from '../../ui/AppText/AppText';
import { buildStyles } from './PinKeypad.styles';

const DIGIT_ROWS = ['123', '456', '789'];

interface PinKeypadProps {
  disabled: boolean;
  onDigit(digit: string): void;
  onDelete(): void;
}

export function PinKeypad({ disabled, onDigit, onDelete }: PinKeypadProps): ReactElement {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles(buildStyles);

  function renderDigitKey(digit: string): ReactElement {
    return (
      <AppPressable
        key={digit}
        disabled={disabled}
        onPress={() => onDigit(digit)}
        style={[styles.key, styles.digitKey]}
      >
        <AppText variant="title">{digit}</AppText>
      </AppPressable>
    );
  }

  return (
    <View style={[styles.keypad, disabled && styles.disabled]}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.key} />
        {renderDigitKey('0')}
        <AppPressable
          aria-label="Delete last digit"
          disabled={disabled}
          onPress={onDelete}
          style={styles.key}
        >
          <Delete size={sizes.iconLarge} color={colors.textSecondary} />
        </AppPressable>
      </View>
    </View>
  );
}
