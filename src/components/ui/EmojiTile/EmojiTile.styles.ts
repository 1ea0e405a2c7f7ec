import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, opacities }) => ({
  tile: { alignItems: 'center', justifyContent: 'center' },
  subtle: { backgroundColor: colors.background },
  surface: { backgroundColor: colors.surface },
  dimmed: { backgroundColor: colors.border, opacity: opacities.disabled, filter: 'grayscale(1)' },
  // Android applies the alpha of the default text color to emoji.
  emoji: { color: colors.text },
}));
