import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ sizes, spacing }) => ({
  balance: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  // It takes up part of the header's gaps, which leaves more width to the title.
  narrowBalance: { marginHorizontal: -spacing.xs },
}));
