import { defineStyles } from '../../../theme';

const MULTILINE_MIN_HEIGHT = 76;
const MULTILINE_MAX_HEIGHT = 200;

export const buildStyles = defineStyles(({ colors, radii, sizes, spacing }) => ({
  field: { gap: spacing.xs },
  label: { marginBottom: spacing.xxs },
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.primary },
  invalidFrame: { borderColor: colors.onDanger },
  disabledFrame: { backgroundColor: colors.background },
  input: { flex: 1, alignSelf: 'stretch', paddingVertical: spacing.md, paddingRight: spacing.sm },
  multilineInput: {
    minHeight: MULTILINE_MIN_HEIGHT,
    maxHeight: MULTILINE_MAX_HEIGHT,
    textAlignVertical: 'top',
  },
  disabledInput: { color: colors.textSecondary },
  footer: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xs },
  message: { flex: 1 },
}));
