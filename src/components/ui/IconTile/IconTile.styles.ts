import { defineStyles } from '../../../theme';

const TILE_SIZE = 40;

export const buildStyles = defineStyles(({ opacities, radii }) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
  dimmed: { opacity: opacities.disabled },
}));
