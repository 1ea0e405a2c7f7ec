import { defineStyles } from '../../theme';

export const buildStyles = defineStyles(({ sizes, spacing }) => ({
  field: { paddingVertical: (sizes.row - sizes.touchTarget) / 2 },
  row: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1, minHeight: sizes.touchTarget, marginRight: spacing.xs },
}));
