import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  button: {
    position: 'absolute',
    right: spacing.screenMargin,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    // Separates it from a button of the same color that scrolls beneath it.
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
