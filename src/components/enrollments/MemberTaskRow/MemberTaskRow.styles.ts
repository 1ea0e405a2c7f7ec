import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, sizes }) => ({
  doneMark: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
