import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors }) => ({
  logo: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.logoBackground },
}));
