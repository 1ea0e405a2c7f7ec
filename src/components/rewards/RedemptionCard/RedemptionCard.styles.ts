import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, spacing }) => ({
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  badges: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  note: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.background },
}));
