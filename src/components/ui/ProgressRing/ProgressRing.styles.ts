import { defineStyles } from '../../../theme';

export const DIAMETER = 84;

export const buildStyles = defineStyles(({ spacing }) => ({
  container: { width: DIAMETER, height: DIAMETER },
  // An SVG circle's stroke starts on its right; the rotation moves the start to the top.
  ring: { transform: [{ rotate: '-90deg' }] },
  labels: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  caption: { marginTop: -spacing.xs },
}));
