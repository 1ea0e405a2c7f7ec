import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useStyles } from '../../theme';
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
  /** `scroll` extends over the gutter of its parent, so that chips scroll to the screen's edges. */
  layout?: 'wrap' | 'scroll';
  isOutlined?: boolean;
  disabled?: boolean;
}

const MAX_SINGLE_ROW_OPTION_COUNT = 3;

export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  layout = 'wrap',
  isOutlined = false,
  disabled = false,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles(buildStyles);
  const shouldFillRow = layout === 'scroll' || options.length <= MAX_SINGLE_ROW_OPTION_COUNT;
  const chips = options.map(option => (
    <Chip
      key={option.value}
      role="radio"
      label={option.label}
      icon={option.icon}
      isSelected={option.value === value}
      isOutlined={isOutlined}
      disabled={disabled || option.disabled}
      onPress={() => onChange(option.value)}
      style={shouldFillRow && styles.growingChip}
    />
  ));

  if (layout === 'wrap') {
    return (
      <View role="radiogroup" aria-label={label} style={styles.wrappingRow}>
        {chips}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}
