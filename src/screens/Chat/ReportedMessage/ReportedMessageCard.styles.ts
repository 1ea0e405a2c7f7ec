import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ radii }) => ({
  photo: { aspectRatio: 4 / 3, borderRadius: radii.control },
}));
