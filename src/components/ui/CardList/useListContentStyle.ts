import type { StyleProp, ViewStyle } from 'react-native';
import { useAppTheme, useStyles } from '../../../theme';
import { useBottomPadding } from '../FloatingTabBar/useBottomPadding';
import { buildStyles } from './CardList.styles';

/** The gutter, background and bottom padding of a screen's scrolling content. */
export function useListContentStyle({ hasTabBar = false } = {}): StyleProp<ViewStyle> {
  // The last row can be scrolled clear of a toast.
  const paddingBottom = useBottomPadding({ hasTabBar }) + useAppTheme().sizes.toast;
  return [useStyles(buildStyles).content, { paddingBottom }];
}
