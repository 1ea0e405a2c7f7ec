import { defineStyles } from '../../../theme';

/** Four lines, which still fit above the keyboard of a small phone. */
const INPUT_MAX_HEIGHT = 102;

export const buildStyles = defineStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  panel: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.bottomBar,
  },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: INPUT_MAX_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  focusedInput: { borderColor: colors.primary },
  invalidInput: { borderColor: colors.onDanger },
  thumbnail: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.control,
    backgroundColor: colors.border,
  },
}));
