import { defineStyles } from '../../../theme';

const SWATCH_SIZE = 32;

export const buildStyles = defineStyles(({ radii, spacing }) => ({
  modes: { flexDirection: 'row', gap: spacing.md },
  mode: { flex: 1, alignItems: 'center', gap: spacing.sm },
  accentTitle: { marginTop: spacing.sm },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: radii.small },
}));
