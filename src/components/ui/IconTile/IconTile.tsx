import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppTheme, useStyles, type Tone } from '../../../theme';
import { buildStyles } from './IconTile.styles';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  isDimmed?: boolean;
}

export function IconTile({
  icon: Icon,
  tone = 'success',
  isDimmed = false,
}: IconTileProps): ReactElement {
  const { sizes, tones } = useAppTheme();
  const styles = useStyles(buildStyles);
  const { background, foreground } = tones[tone];
  return (
    <View
      aria-hidden
      style={[styles.tile, { backgroundColor: background }, isDimmed && styles.dimmed]}
    >
      <Icon size={sizes.icon} color={foreground} />
    </View>
  );
}
