import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, sizes, spacing }) => ({
  trigger: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
  },
  cell: {
    width: '16%',
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  selectedCell: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.tint },
  emoji: { fontWeight: '400', letterSpacing: 0 },
}));
