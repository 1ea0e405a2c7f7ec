import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors }) => ({
  onTint: { backgroundColor: colors.tintSurface },
}));
