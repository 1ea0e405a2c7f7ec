import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  // The buttons' touch targets take up the form's gap.
  alternatives: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -spacing.md,
  },
  signUpPrompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
}));
