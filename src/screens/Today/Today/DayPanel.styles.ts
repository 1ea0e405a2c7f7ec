import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ spacing }) => ({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  groupList: { marginHorizontal: -spacing.gutter },
  groupListContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
