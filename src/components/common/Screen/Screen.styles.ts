import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
