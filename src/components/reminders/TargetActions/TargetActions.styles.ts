import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  buttons: { gap: spacing.sm },
  icons: { flexDirection: 'row', gap: spacing.md },
}));
