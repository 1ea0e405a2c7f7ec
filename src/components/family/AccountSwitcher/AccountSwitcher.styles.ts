import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: spacing.md,
    marginHorizontal: -spacing.sm,
  },
}));
