import { defineStyles } from '../../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  sheetList: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
}));
