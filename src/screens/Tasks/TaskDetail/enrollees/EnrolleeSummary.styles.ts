import { defineStyles } from '../../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
}));
