import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

/** Keeps its greatest height until its width changes, so that shorter content moves no row below. */
export function NonShrinkingView({ children }: { children: ReactNode }): ReactElement {
  const [size, setSize] = useState<{ width: number; minHeight: number }>();

  function recordSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const isResized = size !== undefined && size.width !== layout.width;
    setSize({ width: layout.width, minHeight: isResized ? 0 : Math.floor(layout.height) });
  }

  return (
    <View onLayout={recordSize} style={{ minHeight: size?.minHeight }}>
      {children}
    </View>
  );
}
