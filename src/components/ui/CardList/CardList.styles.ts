import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, spacing }) => ({
  // Opaque, to cover the backdrop of a HeroBar.
  content: { paddingHorizontal: spacing.screenMargin, backgroundColor: colors.background },
  topSpacer: { height: spacing.lg },
  cardGap: { height: spacing.md },
}));
