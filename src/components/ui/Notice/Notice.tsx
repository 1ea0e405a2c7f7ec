import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { useAppTheme, useStyles, type Tone } from '../../../theme';
import { AppText } from '../AppText/AppText';
import { Button, type ButtonProps } from '../Button/Button';
import { buildStyles } from './Notice.styles';
import { TONE_ICONS } from './toneIcons';

interface NoticeProps {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  text?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading' | 'disabled'>;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  tone = 'info',
  icon: Icon = TONE_ICONS[tone],
  title,
  text,
  action,
  style,
}: NoticeProps): ReactElement {
  const { sizes, tones } = useAppTheme();
  const styles = useStyles(buildStyles);
  const { background, foreground } = tones[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? [title, text] : []);
  return (
    <View
      style={[styles.notice, action && styles.topAligned, { backgroundColor: background }, style]}
    >
      <Icon size={sizes.icon} color={foreground} />
      <View style={styles.body}>
        <View accessible role={isAlert ? 'alert' : undefined}>
          {!!title && (
            <AppText variant="label" style={{ color: foreground }}>
              {title}
            </AppText>
          )}
          {!!text && (
            <AppText variant="label" style={[styles.text, { color: foreground }]}>
              {text}
            </AppText>
          )}
        </View>
        {action && <Button {...action} variant="outline" size="small" style={styles.action} />}
      </View>
    </View>
  );
}
