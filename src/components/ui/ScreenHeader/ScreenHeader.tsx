import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { AppText, MAX_COMPACT_FONT_SCALE } from '../AppText/AppText';
import { IconButton } from '../IconButton/IconButton';
import { buildStyles } from './ScreenHeader.styles';
import { useHeaderInset } from './useHeaderInset';

export interface ScreenHeaderProps {
  /** `large` is a plain header with the display title of a top-level tab. */
  variant?: 'tinted' | 'plain' | 'large';
  title?: string;
  /** Shown below the title, or above it in the `large` variant. */
  subtitle?: string;
  /** Replaces `title` and `subtitle`. */
  titleContent?: ReactNode;
  /** Reduces the spacing, for a header that stays above a list. */
  isDense?: boolean;
  onBack?: () => void;
  actions?: ReactNode;
  children?: ReactNode;
}

export function ScreenHeader({
  variant = 'plain',
  title,
  subtitle,
  titleContent,
  isDense = false,
  onBack,
  actions,
  children,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles(buildStyles);
  const paddingTop = useHeaderInset();
  const isTinted = variant === 'tinted';
  const isLarge = variant === 'large';
  return (
    <View
      style={[
        styles.header,
        isTinted && styles.tinted,
        isDense && styles.denseHeader,
        { paddingTop },
      ]}
    >
      <View style={[styles.row, isDense && styles.denseRow]}>
        {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
        <View style={[styles.titles, isLarge && styles.reversed]}>
          {titleContent}
          {!!title && (
            <AppText
              role="heading"
              variant={isLarge ? 'display' : 'title'}
              tone={isTinted ? 'onTint' : 'default'}
              numberOfLines={subtitle ? 1 : 2}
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
