import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors }) => ({
  content: { flex: 1, backgroundColor: colors.background },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  nonInteractive: { pointerEvents: 'none' },
}));
