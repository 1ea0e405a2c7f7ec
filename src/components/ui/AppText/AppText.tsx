import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useAppTheme, useStyles, type TextTone, type TextVariant } from '../../../theme';
import { buildStyles } from './AppText.styles';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  isCentered?: boolean;
}

export const MAX_BODY_FONT_SCALE = 2;
/** For text that is large already, or that sits in a control of limited width. */
export const MAX_COMPACT_FONT_SCALE = 1.35;

export function AppText({
  variant = 'body',
  tone = 'default',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { textColors, typography } = useAppTheme();
  const styles = useStyles(buildStyles);
  const isLarge = typography[variant].fontSize >= typography.heading.fontSize;
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_COMPACT_FONT_SCALE : MAX_BODY_FONT_SCALE}
      style={[styles[variant], { color: textColors[tone] }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}
