import { defineStyles } from '../../../theme';

const SEGMENT_HEIGHT = 6;

export const buildStyles = defineStyles(({ colors, radii, spacing }) => ({
  bar: { flexDirection: 'row', gap: spacing.sm },
  segment: {
    flex: 1,
    height: SEGMENT_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  filled: { backgroundColor: colors.primary },
}));
