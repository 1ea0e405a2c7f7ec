import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, typography }) => ({
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontSize: typography.subheading.fontSize,
    fontWeight: typography.body.fontWeight,
  },
}));
