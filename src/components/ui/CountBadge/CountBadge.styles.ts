import { defineStyles } from '../../../theme';

const DIAMETER = 18;

export const buildStyles = defineStyles(({ colors, radii, spacing }) => ({
  badge: {
    minWidth: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.countBadge,
  },
  count: { fontWeight: '800' },
}));
