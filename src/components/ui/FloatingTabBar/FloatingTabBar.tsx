import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useHasRecentlyChanged } from '../../../hooks/ui/useHasRecentlyChanged';
import { useRequestToastPlacement } from '../../../hooks/ui/useToastPlacement';
import { useAppTheme, useStyles } from '../../../theme';
import { AppPressable } from '../AppPressable/AppPressable';
import { TAP_GUARD_DURATION_MS, TapGuard } from '../TapGuard/TapGuard';
import { buildStyles } from './FloatingTabBar.styles';
import { TabList } from './TabList';
import { useBottomInset } from './useBottomPadding';

export interface AddAction {
  /** Read by screen readers. */
  label: string;
  onPress(): void;
}

interface FloatingTabBarProps extends BottomTabBarProps {
  /** Its button is beside the tabs, since one above them would cover a row's own control. */
  addAction?: AddAction;
}

export function FloatingTabBar({
  addAction,
  ...tabBarProps
}: FloatingTabBarProps): ReactElement | null {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  const bottom = useBottomInset();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const haveTabsMoved = useHasRecentlyChanged(addAction !== undefined, TAP_GUARD_DURATION_MS);
  useRequestToastPlacement({
    position: 'bottom',
    offset: isKeyboardVisible ? 0 : bottom + sizes.tabBar,
  });
  if (isKeyboardVisible) return null;

  return (
    <>
      <View style={[styles.backdrop, { height: bottom + sizes.tabBar / 2 }]} />
      <View style={[styles.bar, { bottom }]}>
        <TabList {...tabBarProps} />
        {addAction && (
          <AppPressable
            aria-label={addAction.label}
            onPress={() => addAction.onPress()}
            style={styles.addButton}
          >
            <Plus size={sizes.addButton / 2} color={colors.onPrimary} />
          </AppPressable>
        )}
        <TapGuard isActive={haveTabsMoved} />
      </View>
    </>
  );
}
