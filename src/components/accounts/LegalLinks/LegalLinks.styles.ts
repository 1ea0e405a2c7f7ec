import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
}));
