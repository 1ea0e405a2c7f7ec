import { defineStyles } from '../../../theme';

const COLUMN_COUNT = 6;

export const buildStyles = defineStyles(({ sizes, spacing }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xxs,
  },
  cell: {
    width: `${Math.floor(100 / COLUMN_COUNT)}%`,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
