import { defineStyles } from '../../../theme';

const ILLUSTRATION_SIZE = 104;
const COMPACT_ILLUSTRATION_SIZE = 64;
const MAX_CONTENT_WIDTH = 288;

export const buildStyles = defineStyles(({ colors, radii, spacing }) => ({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  illustration: {
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.tint,
  },
  emoji: { fontWeight: '400', letterSpacing: 0 },
  actions: { gap: spacing.md, marginTop: spacing.lg },
  compactContainer: { paddingVertical: spacing.sm },
  compactIllustration: {
    width: COMPACT_ILLUSTRATION_SIZE,
    height: COMPACT_ILLUSTRATION_SIZE,
    marginBottom: 0,
    borderRadius: radii.card,
  },
  compactActions: { marginTop: spacing.sm },
}));
