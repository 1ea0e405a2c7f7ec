import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  content: { gap: spacing.md },
  identity: { alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.sm },
  switcherButton: { maxWidth: '100%', alignItems: 'center', gap: spacing.sm },
  nameRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
  email: { alignSelf: 'stretch' },
  statistics: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  statistic: { flex: 1 },
  notice: { marginTop: spacing.md },
  sectionTitle: { marginTop: spacing.sm },
}));
