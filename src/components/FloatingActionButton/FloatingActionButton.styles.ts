import { defineStyles } from '../../theme';

export const buildStyles = defineStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
