import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  // At full width, a floating action button would cover its end.
  retryButton: { alignSelf: 'center', paddingHorizontal: spacing.xl },
}));
