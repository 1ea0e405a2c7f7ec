import { defineStyles } from '../../../theme';

const MAX_WIDTH = 380;
const CIRCLE_DIAMETER = 40;

export const buildStyles = defineStyles(({ colors, radii, spacing }) => ({
  illustration: { width: '100%', maxWidth: MAX_WIDTH, gap: spacing.lg },
  taskCard: { transform: [{ rotate: '-2deg' }] },
  rewardCard: { transform: [{ rotate: '2deg' }] },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  checkCircle: {
    width: CIRCLE_DIAMETER,
    height: CIRCLE_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  rewardRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rewardTitle: { flex: 1 },
}));
