import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { buildStyles } from './Hero.styles';

/** Continues a `HeroBar` at the top of a `CardList`, so that it scrolls away on a small phone. */
export function HeroPanel({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles(buildStyles).panel}>{children}</View>;
}
