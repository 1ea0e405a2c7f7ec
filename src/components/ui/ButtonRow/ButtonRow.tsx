import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { buildStyles } from './ButtonRow.styles';

interface ButtonRowProps {
  /** Gives most of the spare width to the last button, which is the main action. */
  isLastWide?: boolean;
  children: ReactNode;
}

/** Lays buttons out side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ isLastWide = false, children }: ButtonRowProps): ReactElement {
  const styles = useStyles(buildStyles);
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <View
          key={button.key}
          style={[styles.cell, isLastWide && index === buttons.length - 1 && styles.wideCell]}
        >
          {button}
        </View>
      ))}
    </View>
  );
}
