import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAppTheme, useStyles, type TextTone } from '../../../theme';
import { AppPressable } from '../AppPressable/AppPressable';
import { AppText } from '../AppText/AppText';
import { buildStyles } from './ListRow.styles';

export interface ListRowProps {
  title: string;
  /** A small mark after the title. It is decorative, so the subtitle must say the same. */
  titleIcon?: LucideIcon;
  titleTone?: TextTone;
  titleLineCount?: number;
  isStruckThrough?: boolean;
  subtitle?: string | ReactElement;
  subtitleTone?: TextTone;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Non-interactive content inside the pressable area. */
  trailing?: ReactNode;
  /** A control beside the pressable area; screen readers cannot reach one nested inside it. */
  action?: ReactNode;
  hasChevron?: boolean;
  /** Removes the vertical padding, for a row inside a padded `Card`. */
  isCompact?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  role?: 'button' | 'link' | 'switch' | 'checkbox' | 'radio';
  isChecked?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  titleIcon: TitleIcon,
  titleTone = 'default',
  titleLineCount,
  isStruckThrough = false,
  subtitle,
  subtitleTone = 'secondary',
  icon: Icon,
  leading,
  trailing,
  action,
  hasChevron = false,
  isCompact = false,
  onPress,
  disabled = false,
  role = 'button',
  isChecked,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const { colors, sizes, textColors } = useAppTheme();
  const styles = useStyles(buildStyles);
  const tone = disabled || isStruckThrough ? 'secondary' : titleTone;
  const contentStyle = [styles.content, !isCompact && styles.padded];

  const content = (
    <>
      {Icon && <Icon size={sizes.icon} color={textColors[tone]} />}
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText
            variant="subheading"
            tone={tone}
            numberOfLines={titleLineCount}
            style={[styles.title, isStruckThrough && styles.struckThrough]}
          >
            {title}
          </AppText>
          {TitleIcon && (
            <TitleIcon size={sizes.iconSmall} color={colors.primary} style={styles.titleIcon} />
          )}
        </View>
        {typeof subtitle === 'string'
          ? subtitle !== '' && (
              <AppText variant="caption" tone={subtitleTone}>
                {subtitle}
              </AppText>
            )
          : subtitle}
      </View>
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
      {hasChevron && <ChevronRight size={sizes.icon} color={colors.textSecondary} />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <AppPressable
          role={role}
          aria-label={accessibilityLabel}
          aria-checked={isChecked}
          disabled={disabled}
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </AppPressable>
      ) : (
        <View
          accessible={!!accessibilityLabel}
          aria-label={accessibilityLabel}
          style={contentStyle}
        >
          {content}
        </View>
      )}
      {action}
    </View>
  );
}
