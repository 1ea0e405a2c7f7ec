import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useStyles } from '../../../theme';
import { useListContentStyle } from '../../ui/CardList/useListContentStyle';
import { buildStyles } from './FallbackScrollView.styles';

interface FallbackScrollViewProps {
  hasTabBar?: boolean;
  children: ReactNode;
}

/** Fills a screen that has no list. On a small phone or at a large font size, its content overflows. */
export function FallbackScrollView({ hasTabBar, children }: FallbackScrollViewProps): ReactElement {
  const styles = useStyles(buildStyles);
  const listContentStyle = useListContentStyle({ hasTabBar });
  return (
    <ScrollView contentContainerStyle={[listContentStyle, styles.content]}>{children}</ScrollView>
  );
}
