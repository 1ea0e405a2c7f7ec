import { defineStyles } from '../../theme';

const INDICATOR_DIAMETER = 28;

export const buildStyles = defineStyles(({ colors, opacities, radii, sizes, spacing }) => ({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flexShrink: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
  disabled: { opacity: opacities.disabled },
  indicator: {
    width: INDICATOR_DIAMETER,
    height: INDICATOR_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.controlInactive,
    borderRadius: radii.pill,
  },
  checkedIndicator: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
