import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, sizes, spacing }) => ({
  field: { gap: spacing.xs },
  rowField: { paddingVertical: (sizes.row - sizes.touchTarget) / 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  labelGroup: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flexShrink: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  largeControls: { flex: 1, gap: spacing.md },
  largeFrame: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  invalidFrame: { borderColor: colors.onDanger },
  input: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    textAlign: 'center',
  },
  disabledInput: { color: colors.textSecondary },
  invalidInput: { color: colors.onDanger },
}));
