import { defineStyles, type AppTheme, type ColorPair } from '../../../theme';

export type ButtonVariant =
  'primary' | 'tint' | 'muted' | 'surface' | 'outline' | 'danger' | 'dangerOutline' | 'text';

export function getButtonColors(
  { colors }: AppTheme,
  variant: ButtonVariant,
  isDisabled: boolean,
): ColorPair {
  const colorsByVariant: Record<ButtonVariant, ColorPair> = {
    primary: { background: colors.primary, foreground: colors.onPrimary },
    tint: { background: colors.tint, foreground: colors.onTint },
    // For an action that is not possible yet, and whose press explains why.
    muted: { background: colors.disabled, foreground: colors.textSecondary },
    surface: { background: colors.surface, foreground: colors.textSecondary },
    outline: { background: colors.surface, foreground: colors.text },
    danger: { background: colors.onDanger, foreground: colors.onPrimary },
    dangerOutline: { background: colors.surface, foreground: colors.onDanger },
    text: { background: colors.transparent, foreground: colors.primary },
  };
  if (!isDisabled) return colorsByVariant[variant];
  return {
    background: variant === 'text' ? colors.transparent : colors.disabled,
    foreground: colors.textSecondary,
  };
}

export const buildStyles = defineStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  small: { minHeight: sizes.touchTarget },
  outlined: { borderWidth: 1, borderColor: colors.border },
  raised: { paddingHorizontal: spacing.md, boxShadow: shadows.control },
  unpadded: { paddingHorizontal: 0 },
  content: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  invisible: { opacity: 0 },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
  spinner: { position: 'absolute' },
}));
