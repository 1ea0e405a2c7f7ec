import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  // The button's touch target takes up the form's gap.
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.md },
  signUpPrompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
}));
