import { defineStyles } from '../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Seven 44 pt targets do not fit a small phone. This basis puts the weekend on a second line.
  chip: { flexBasis: '17%', flexGrow: 1, paddingHorizontal: 0 },
}));
