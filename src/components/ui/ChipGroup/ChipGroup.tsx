import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { Chip } from '../Chip/Chip';
import { buildStyles } from './ChipGroup.styles';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  disabled?: boolean;
}

interface ChipGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  isOutlined?: boolean;
  /** Whether the chips share the row's width. By default, up to three do. */
  isFilled?: boolean;
  /** Wraps the chips into rows of three. */
  isGrid?: boolean;
  disabled?: boolean;
}

const MAX_SINGLE_ROW_OPTION_COUNT = 3;

export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isOutlined = false,
  isFilled = options.length <= MAX_SINGLE_ROW_OPTION_COUNT,
  isGrid = false,
  disabled = false,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          isOutlined={isOutlined}
          disabled={disabled || option.disabled}
          onPress={() => onChange(option.value)}
          style={[(isFilled || isGrid) && styles.growingChip, isGrid && styles.gridChip]}
        />
      ))}
    </View>
  );
}
