import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useAppTheme } from '../../../theme';

interface AppPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` that dims while pressed and has the button role by default. */
export function AppPressable({ style, ...pressableProps }: AppPressableProps): ReactElement {
  const { opacities } = useAppTheme();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && { opacity: opacities.pressed }]}
      {...pressableProps}
    />
  );
}
