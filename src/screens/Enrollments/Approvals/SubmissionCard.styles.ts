import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  pills: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
