import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { Divider } from '../Divider/Divider';
import { buildStyles } from './ListCard.styles';

interface ListCardCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Adjacent cells look like a single `ListCard`. */
export function ListCardCell({ isFirst, isLast, children }: ListCardCellProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View style={[styles.surface, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
