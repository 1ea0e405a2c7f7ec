import { defineStyles } from '../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  pills: { alignItems: 'flex-end', gap: spacing.xs },
}));
