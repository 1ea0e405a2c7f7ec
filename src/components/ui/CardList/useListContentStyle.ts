import type { StyleProp, ViewStyle } from 'react-native';
import { useStyles } from '../../../theme';
import { useBottomPadding } from '../FloatingTabBar/useBottomPadding';
import { buildStyles } from './CardList.styles';

/** The gutter, background and bottom padding of a screen's scrolling content. */
export function useListContentStyle(
  floatingControls?: Parameters<typeof useBottomPadding>[0],
): StyleProp<ViewStyle> {
  return [useStyles(buildStyles).content, { paddingBottom: useBottomPadding(floatingControls) }];
}
