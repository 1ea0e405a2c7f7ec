import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
