import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppTheme, useStyles } from '../../../theme';
import { AppPressable } from '../AppPressable/AppPressable';
import { AppText, MAX_COMPACT_FONT_SCALE } from '../AppText/AppText';
import { appendBadgeCount, CountBadge } from '../CountBadge/CountBadge';
import { buildStyles } from './FloatingTabBar.styles';

export function TabList({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const { sizes, textColors } = useAppTheme();
  const styles = useStyles(buildStyles);

  return (
    <View role="tablist" style={styles.tabList}>
      {state.routes.map((route, index) => {
        const {
          title = route.name,
          tabBarIcon,
          tabBarBadge = 0,
        } = descriptors[route.key]?.options ?? {};
        const isSelected = index === state.index;
        const tone = isSelected ? 'primary' : 'secondary';

        function selectTab(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <AppPressable
            key={route.key}
            role="tab"
            aria-label={appendBadgeCount(title, tabBarBadge)}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            {tabBarIcon?.({ focused: isSelected, color: textColors[tone], size: sizes.iconLarge })}
            <AppText
              variant="footnote"
              tone={tone}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={isSelected && styles.selectedLabel}
            >
              {title}
            </AppText>
            <CountBadge count={tabBarBadge} style={styles.badge} />
          </AppPressable>
        );
      })}
    </View>
  );
}
