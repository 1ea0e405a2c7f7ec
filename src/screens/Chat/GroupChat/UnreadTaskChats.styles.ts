import { defineStyles } from '../../../theme';

const LINK_MAX_WIDTH = 240;

export const buildStyles = defineStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  list: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.border },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.sm,
  },
  link: {
    maxWidth: LINK_MAX_WIDTH,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
  title: { flexShrink: 1 },
}));
