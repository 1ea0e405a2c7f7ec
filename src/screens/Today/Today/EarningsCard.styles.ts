import { defineStyles } from '../../../theme';

/** Includes two lines of sources, so that the card keeps its height when they load. */
const MIN_HEIGHT = 168;

export const buildStyles = defineStyles(({ colors, radii, spacing }) => ({
  card: {
    minHeight: MIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.warning,
  },
  amount: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
