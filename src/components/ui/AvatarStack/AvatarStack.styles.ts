import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, spacing }) => ({
  stack: { flexDirection: 'row', alignItems: 'center', margin: -spacing.xxs },
  ring: { padding: spacing.xxs, borderRadius: radii.pill, backgroundColor: colors.surface },
  overlapping: { marginLeft: -spacing.sm },
  hiddenCount: { marginHorizontal: spacing.xs },
}));
