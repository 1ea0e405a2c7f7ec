import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ radii, spacing }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
  cell: { width: '48%', gap: spacing.xs },
  onlyCell: { width: '100%' },
  photo: { width: '100%', aspectRatio: 6 / 5, borderRadius: radii.control },
  onlyPhoto: { aspectRatio: 16 / 9 },
}));
