import type { ReactElement } from 'react';
import { useKeyboardHandler, type NativeEvent } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

/**
 * Sits at the bottom of the window and grows with the keyboard. Unlike `KeyboardAvoidingView`, it
 * does not depend on the height of the headers and banners above it.
 */
export function KeyboardSpacer({ minHeight }: { minHeight: number }): ReactElement {
  const keyboardHeight = useSharedValue(0);

  // On iOS, `useReanimatedKeyboardAnimation` jumps to the final height. These events report each frame.
  const trackKeyboard = ({ height }: NativeEvent): void => {
    'worklet';
    keyboardHeight.set(height);
  };
  useKeyboardHandler({ onMove: trackKeyboard, onEnd: trackKeyboard }, []);

  const style = useAnimatedStyle(() => ({ height: Math.max(keyboardHeight.get(), minHeight) }));
  return <Animated.View testID="keyboard-spacer" style={style} />;
}
