import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
