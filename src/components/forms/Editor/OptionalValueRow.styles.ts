import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  message: { paddingBottom: spacing.sm },
}));
