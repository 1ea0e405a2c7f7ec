import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../../../theme';
import { DividedList } from '../DividedList/DividedList';
import { buildStyles } from './ListCard.styles';

interface ListCardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ListCard({ children, style }: ListCardProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View style={[styles.surface, styles.card, style]}>
      <DividedList>{children}</DividedList>
    </View>
  );
}
