import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, sizes, spacing }) => ({
  header: { gap: spacing.lg, paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.xs },
  tinted: {
    paddingBottom: spacing.gutter,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.tint,
  },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  denseHeader: { gap: spacing.sm, paddingBottom: spacing.lg },
  denseRow: { gap: spacing.sm },
  titles: { flex: 1 },
  reversed: { flexDirection: 'column-reverse', gap: spacing.xxs },
}));
