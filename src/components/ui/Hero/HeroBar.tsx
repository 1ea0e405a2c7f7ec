import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { ScreenHeader, type ScreenHeaderProps } from '../ScreenHeader/ScreenHeader';
import { buildStyles } from './Hero.styles';

/** The pinned top of a tinted header whose lower part, a `HeroPanel`, scrolls with the content. */
export function HeroBar(props: Omit<ScreenHeaderProps, 'variant' | 'children'>): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.bar}>
      <View style={styles.backdrop} />
      <ScreenHeader variant="tinted" {...props} />
    </View>
  );
}
