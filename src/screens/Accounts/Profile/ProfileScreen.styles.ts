import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  content: { gap: spacing.md },
  identity: { alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.sm },
  name: { alignSelf: 'stretch', marginTop: spacing.sm },
  email: { alignSelf: 'stretch' },
  statistics: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  statistic: { flex: 1 },
  notice: { marginTop: spacing.md },
  sectionTitle: { marginTop: spacing.sm },
}));
