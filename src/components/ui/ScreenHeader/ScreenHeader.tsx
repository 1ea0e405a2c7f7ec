import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme, useStyles } from '../../../theme';
import { AppText, MAX_COMPACT_FONT_SCALE } from '../AppText/AppText';
import { IconButton } from '../IconButton/IconButton';
import { buildStyles } from './ScreenHeader.styles';

export interface ScreenHeaderProps {
  /** `large` is a plain header with the display title of a top-level tab. */
  variant?: 'tinted' | 'plain' | 'large';
  title?: string;
  /** Smaller and on up to two lines, for a title that the actions leave little room for. */
  isTitleCompact?: boolean;
  /** Shown below the title, or above it in the `large` variant. */
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
  children?: ReactNode;
}

export function ScreenHeader({
  variant = 'plain',
  title,
  isTitleCompact = false,
  subtitle,
  onBack,
  actions,
  children,
}: ScreenHeaderProps): ReactElement {
  const { spacing } = useAppTheme();
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const isTinted = variant === 'tinted';
  const isLarge = variant === 'large';
  const regularTitleVariant = isLarge ? 'display' : 'title';
  return (
    <View
      style={[
        styles.header,
        isTinted && styles.tinted,
        { paddingTop: Math.max(insets.top + spacing.sm, spacing.lg) },
      ]}
    >
      <View style={styles.row}>
        {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
        <View style={[styles.titles, isLarge && styles.reversed]}>
          {!!title && (
            <AppText
              role="heading"
              variant={isTitleCompact ? 'subheading' : regularTitleVariant}
              tone={isTinted ? 'onTint' : 'default'}
              numberOfLines={subtitle && !isTitleCompact ? 1 : 2}
            >
              {title}
            </AppText>
          )}
          {!!subtitle && (
            <AppText
              variant="caption"
              tone={isTinted ? 'onTint' : 'secondary'}
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}
