import { defineStyles } from '../../../theme';

const RING_WIDTH = 3;

export const buildStyles = defineStyles(({ colors, radii, spacing }) => ({
  tile: { minWidth: '25%', maxWidth: '30%', flex: 1, alignItems: 'center', gap: spacing.xxs },
  ring: {
    marginBottom: spacing.xxs,
    padding: spacing.xxs,
    borderWidth: RING_WIDTH,
    borderColor: colors.transparent,
    borderRadius: radii.pill,
  },
  activeRing: { borderColor: colors.primary },
  name: { maxWidth: '100%', paddingHorizontal: spacing.xxs },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
  },
  statusText: { flexShrink: 1 },
}));
