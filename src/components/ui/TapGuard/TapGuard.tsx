import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { buildStyles } from './TapGuard.styles';

/** Longer than the gap between the two taps of a double tap. */
export const TAP_GUARD_DURATION_MS = 600;

interface TapGuardProps {
  isActive: boolean;
  children: ReactNode;
}

/** Ignores taps on controls that have just replaced others, without making them look disabled. */
export function TapGuard({ isActive, children }: TapGuardProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View collapsable={false} style={[styles.container, isActive && styles.nonInteractive]}>
      {children}
    </View>
  );
}
