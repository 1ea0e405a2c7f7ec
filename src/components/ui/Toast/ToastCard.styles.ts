import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(
  ({ colors, colorScheme, radii, shadows, sizes, spacing }) => ({
    container: { alignSelf: 'stretch', marginHorizontal: spacing.screenMargin - spacing.xs },
    tapThrough: { pointerEvents: 'none' },
    card: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderWidth: 1,
      // A shadow does not show in dark mode, where the toast has the color of the cards below it.
      borderColor: colorScheme === 'dark' ? colors.controlInactive : colors.border,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    texts: { flex: 1 },
  }),
);
