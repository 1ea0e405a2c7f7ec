import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  // With its margins the icon is as wide as a checkbox, which aligns the titles.
  icon: { marginHorizontal: spacing.xxs },
}));
