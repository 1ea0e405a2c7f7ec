import { defineStyles } from '../../../theme';

const MAX_TEXT_WIDTH = 290;

export const buildStyles = defineStyles(({ colors, radii, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBarBackground: { backgroundColor: colors.tint },
  content: { flexGrow: 1 },
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.tint,
  },
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.xl,
  },
  compactSection: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { maxWidth: MAX_TEXT_WIDTH },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.screenMargin },
}));
