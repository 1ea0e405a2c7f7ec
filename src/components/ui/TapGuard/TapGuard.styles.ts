import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  container: { gap: spacing.md },
  nonInteractive: { pointerEvents: 'none' },
}));
