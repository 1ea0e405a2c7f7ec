import { defineStyles } from '../../../theme';

const DIAMETER = 28;

export const buildStyles = defineStyles(({ colors, opacities, radii }) => ({
  indicator: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.controlInactive,
    borderRadius: radii.pill,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  dimmed: { opacity: opacities.disabled },
}));
