import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  button: { position: 'absolute', right: spacing.screenMargin, zIndex: 1, marginTop: spacing.lg },
}));
