import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../../../theme';
import { AppPressable } from '../AppPressable/AppPressable';
import { buildStyles } from './Card.styles';

interface CardProps {
  children: ReactNode;
  /** `onTint` is a panel inside a tinted header; `muted` is for an expired item. */
  variant?: 'surface' | 'tint' | 'onTint' | 'muted';
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Controls beside `children`. Screen readers cannot reach one nested in the pressable area. */
  action?: ReactNode;
  /** Controls below `children`, also outside the pressable area. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  variant = 'surface',
  onPress,
  accessibilityLabel,
  action,
  footer,
  style,
  contentStyle,
}: CardProps): ReactElement {
  const styles = useStyles(buildStyles);
  const bodyStyle = [
    styles.body,
    !!action && styles.bodyBesideAction,
    !!footer && styles.bodyAboveFooter,
    contentStyle,
  ];
  return (
    <View style={[styles.card, styles[variant], style]}>
      <View style={styles.row}>
        {onPress ? (
          <AppPressable aria-label={accessibilityLabel} onPress={() => onPress()} style={bodyStyle}>
            {children}
          </AppPressable>
        ) : (
          <View accessible={!!accessibilityLabel} aria-label={accessibilityLabel} style={bodyStyle}>
            {children}
          </View>
        )}
        {!!action && <View style={styles.action}>{action}</View>}
      </View>
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}
