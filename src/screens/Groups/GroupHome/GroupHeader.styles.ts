import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ sizes, spacing }) => ({
  title: { paddingLeft: spacing.xs },
  balance: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  // The row overlaps the name, so that the balance keeps a full touch target in a low header.
  stackedRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -spacing.sm,
    marginBottom: -spacing.sm,
  },
  role: { flexShrink: 1 },
}));
