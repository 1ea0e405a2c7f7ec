import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ sizes }) => ({
  photo: { width: sizes.touchTarget, height: sizes.touchTarget },
}));
