import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, spacing }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.gutter,
    backgroundColor: colors.background,
  },
}));
