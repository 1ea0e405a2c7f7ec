import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, spacing }) => ({
  frame: {
    alignSelf: 'center',
    // A scanner needs a blank margin around the code.
    padding: spacing.xl,
    backgroundColor: colors.onSolid,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
}));
