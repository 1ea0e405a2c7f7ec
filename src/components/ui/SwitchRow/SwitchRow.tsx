import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useAppTheme, useStyles } from '../../../theme';
import { ListRow, type ListRowProps } from '../ListRow/ListRow';
import { buildStyles, THUMB_TRAVEL } from './SwitchRow.styles';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'disabled'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is one large target and one screen reader stop. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const duration = useAppTheme().durationsMs.fast;
  const styles = useStyles(buildStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration }) }],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View
          style={[styles.track, value && styles.activeTrack, rowProps.disabled && styles.disabled]}
        >
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}
