import { getThemeColors, type AccentName, type ColorScheme, type ThemeColors } from './colors';
import { durationsMs, opacities, radii, shadows, sizes, spacing, typography } from './tokens';

/** The meaning of a badge, notice or toast. */
export type Tone = 'neutral' | 'success' | 'warning' | 'info' | 'danger';

export type TextTone =
  | 'default'
  | 'secondary'
  | 'primary'
  | 'onPrimary'
  | 'onTint'
  | 'onSolid'
  | 'warning'
  | 'info'
  | 'danger';

export interface ColorPair {
  background: string;
  foreground: string;
}

const TOKENS = { durationsMs, opacities, radii, shadows, sizes, spacing, typography };

export type AppTheme = typeof TOKENS & {
  spacing: {
    /** The space beside a screen's content: `gutter` on a phone, and more on a tablet. */
    screenMargin: number;
  };
  colorScheme: ColorScheme;
  colors: ThemeColors;
  tones: Record<Tone, ColorPair>;
  textColors: Record<TextTone, string>;
};

export function getScreenMargin(windowWidth: number): number {
  return Math.max(spacing.gutter, Math.round((windowWidth - sizes.maxContentWidth) / 2));
}

export function buildTheme(
  colorScheme: ColorScheme,
  accent: AccentName,
  screenMargin: number = spacing.gutter,
): AppTheme {
  const colors = getThemeColors(colorScheme, accent);
  return {
    ...TOKENS,
    spacing: { ...spacing, screenMargin },
    colorScheme,
    colors,
    tones: {
      neutral: { background: colors.border, foreground: colors.text },
      success: { background: colors.tint, foreground: colors.onTint },
      warning: { background: colors.warning, foreground: colors.onWarning },
      info: { background: colors.info, foreground: colors.onInfo },
      danger: { background: colors.danger, foreground: colors.onDanger },
    },
    textColors: {
      default: colors.text,
      secondary: colors.textSecondary,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      onTint: colors.onTint,
      onSolid: colors.onSolid,
      warning: colors.onWarning,
      info: colors.onInfo,
      danger: colors.onDanger,
    },
  };
}
