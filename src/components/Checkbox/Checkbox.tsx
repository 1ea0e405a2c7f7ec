import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type TextTone, useStyles } from '../../theme';
import { AppPressable } from '../AppPressable/AppPressable';
import { AppText } from '../AppText/AppText';
import { buildStyles } from './Checkbox.styles';
import { CheckIndicator } from './CheckIndicator';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isStruckThrough?: boolean;
  hint?: string;
  hintTone?: TextTone;
  disabled?: boolean;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  isStruckThrough = false,
  hint,
  hintTone = 'secondary',
  disabled = false,
}: CheckboxProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <AppPressable
      role="checkbox"
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={disabled && styles.disabled}>
        <CheckIndicator isChecked={isChecked} />
      </View>
      <View style={styles.texts}>
        <AppText
          variant="subheading"
          tone={isStruckThrough ? 'secondary' : 'default'}
          style={isStruckThrough && styles.struckThrough}
        >
          {label}
        </AppText>
        {!!hint && (
          <AppText variant="caption" tone={hintTone}>
            {hint}
          </AppText>
        )}
      </View>
    </AppPressable>
  );
}
