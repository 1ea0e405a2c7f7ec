import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.sm,
  },
  share: {
    minWidth: '25%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.sm,
  },
}));
