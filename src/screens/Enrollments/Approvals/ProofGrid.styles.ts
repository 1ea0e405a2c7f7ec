import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ radii, spacing }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  cell: { width: '48%', gap: spacing.xs },
  onlyCell: { width: '100%' },
  photo: { width: '100%', aspectRatio: 16 / 9, borderRadius: radii.control },
  onlyPhoto: { aspectRatio: 5 / 2 },
}));
