import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useAppTheme, useStyles } from '../../../theme';
import { Divider } from '../Divider/Divider';
import { buildStyles } from './SortableList.styles';

interface SortableRowProps {
  handle: ReactNode;
  gesture: PanGesture;
  offsetY: number;
  isDragged: boolean;
  isOffsetAnimated: boolean;
  hasDivider: boolean;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

export function SortableRow({
  handle,
  gesture,
  offsetY,
  isDragged,
  isOffsetAnimated,
  hasDivider,
  onHeightChange,
  children,
}: SortableRowProps): ReactElement {
  const { durationsMs } = useAppTheme();
  const styles = useStyles(buildStyles);
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      style={[
        styles.row,
        isDragged && styles.draggedRow,
        {
          transform: [{ translateY: offsetY }],
          transitionProperty: 'transform',
          transitionDuration: isOffsetAnimated && !isMotionReduced ? durationsMs.fast : 0,
        },
      ]}
    >
      {hasDivider && (
        <View style={styles.divider}>
          <Divider />
        </View>
      )}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.handle}>
          {handle}
        </View>
      </GestureDetector>
      <View style={styles.content}>{children}</View>
    </Animated.View>
  );
}
