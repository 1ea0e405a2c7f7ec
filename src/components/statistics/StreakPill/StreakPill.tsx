import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../../format';
import { useStyles } from '../../../theme';
import { Badge } from '../../ui/Badge/Badge';
import { buildStyles } from './StreakPill.styles';

interface StreakPillProps {
  /** The result of `useStreak`. Nothing is rendered for null or 0. */
  dayCount: number | null;
  isOnTint?: boolean;
}

export function StreakPill({ dayCount, isOnTint = false }: StreakPillProps): ReactElement | null {
  const styles = useStyles(buildStyles);
  if (!dayCount) {
    return null;
  }
  const label = formatCount(dayCount, 'day');
  return (
    <View accessible aria-label={`Streak: ${label}`}>
      <Badge icon={Flame} tone="success" label={label} style={isOnTint && styles.onTint} />
    </View>
  );
}
