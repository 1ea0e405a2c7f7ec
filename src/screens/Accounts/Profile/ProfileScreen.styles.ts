import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  content: { gap: spacing.md },
  identity: { alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.sm },
  avatarBadge: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.xxs,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
  nameButton: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
  email: { alignSelf: 'stretch' },
  statistics: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  statistic: { flex: 1 },
  notice: { marginTop: spacing.md },
  sectionTitle: { marginTop: spacing.sm },
}));
