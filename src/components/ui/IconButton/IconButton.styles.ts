import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(
  ({ colors, opacities, radii, shadows, sizes, spacing }) => ({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
    subtle: { backgroundColor: colors.background },
    tint: { backgroundColor: colors.tint },
    primary: { backgroundColor: colors.primary },
    plain: { backgroundColor: colors.transparent },
    disabled: { opacity: opacities.disabled },
    badge: { position: 'absolute', top: -spacing.xxs, right: -spacing.xxs },
  }),
);
