import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAppTheme, useStyles, type Tone } from '../../../theme';
import { AppText } from '../AppText/AppText';
import { buildStyles } from './Badge.styles';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon: Icon, style }: BadgeProps): ReactElement {
  const { sizes, tones } = useAppTheme();
  const styles = useStyles(buildStyles);
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }, style]}>
      {Icon && <Icon size={sizes.iconSmall} color={foreground} />}
      <AppText variant="captionStrong" style={[styles.label, { color: foreground }]}>
        {label}
      </AppText>
    </View>
  );
}
