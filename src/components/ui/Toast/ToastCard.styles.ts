import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(
  ({ colors, colorScheme, radii, shadows, sizes, spacing }) => ({
    container: { alignSelf: 'stretch', marginHorizontal: spacing.screenMargin - spacing.xs },
    // Keeps Back and the header actions reachable. Above a sheet, the backdrop covers them anyway.
    belowHeader: { marginTop: sizes.touchTarget + spacing.lg },
    tapThrough: { pointerEvents: 'none' },
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
      borderWidth: 1,
      // A shadow does not show in dark mode, where the toast has the color of the cards below it.
      borderColor: colorScheme === 'dark' ? colors.controlInactive : colors.border,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    texts: { flex: 1 },
  }),
);
