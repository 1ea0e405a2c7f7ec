import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ radii, spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  topAligned: { alignItems: 'flex-start' },
  body: { flex: 1, gap: spacing.sm },
  text: { fontWeight: '500' },
  action: { alignSelf: 'flex-start', borderWidth: 0 },
}));
