import { defineStyles } from '../../../theme';

const DIAMETER = 40;

export const buildStyles = defineStyles(({ colors, opacities, radii, sizes }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.pill,
  },
  submitted: { borderColor: colors.info, backgroundColor: colors.info },
  approved: { backgroundColor: colors.primary },
  dimmedIcon: { opacity: opacities.disabled },
}));
