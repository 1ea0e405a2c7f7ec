import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  content: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1, gap: spacing.xxs },
  button: { alignSelf: 'flex-start', marginTop: spacing.md },
}));
