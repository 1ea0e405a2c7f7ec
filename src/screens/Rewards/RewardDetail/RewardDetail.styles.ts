import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  sections: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.md },
  centered: { alignItems: 'center', gap: spacing.sm },
  titles: { alignSelf: 'stretch' },
}));
