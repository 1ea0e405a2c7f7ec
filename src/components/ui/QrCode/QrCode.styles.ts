import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii }) => ({
  frame: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
}));
