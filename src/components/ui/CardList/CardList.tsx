import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { buildStyles } from './CardList.styles';
import { useListContentStyle } from './useListContentStyle';

interface CardListProps<Item> extends FlashListProps<Item> {
  /** Removes the gap between items, for `ListCardCell` rows. */
  isJoined?: boolean;
  hasTabBar?: boolean;
}

// By default FlashList anchors the first row, which hides a newer row above the viewport.
const NO_SCROLL_ANCHOR = { disabled: true };

function TopSpacer(): ReactElement {
  return <View style={useStyles(buildStyles).topSpacer} />;
}

function CardGap(): ReactElement {
  return <View style={useStyles(buildStyles).cardGap} />;
}

/** A virtualized list that fills a screen, with its gutter and its top and bottom padding. */
export function CardList<Item extends { id: string }>({
  isJoined = false,
  hasTabBar,
  ...listProps
}: CardListProps<Item>): ReactElement {
  const contentStyle = useListContentStyle({ hasTabBar });
  return (
    <FlashList
      keyExtractor={item => item.id}
      // The numeric keypad of iOS has no key that closes it.
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={TopSpacer}
      ItemSeparatorComponent={isJoined ? undefined : CardGap}
      {...listProps}
    />
  );
}
