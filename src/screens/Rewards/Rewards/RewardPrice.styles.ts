import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  price: { flexDirection: 'row', gap: spacing.xs },
  priceText: { flex: 1 },
}));
