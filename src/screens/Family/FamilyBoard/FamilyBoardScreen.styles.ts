import { defineStyles } from '../../../theme';

const MAX_GOAL_WIDTH = 440;
const MAX_COLUMN_WIDTH = 640;

export const buildStyles = defineStyles(({ colors, radii, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.tint,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  titles: { flex: 1, gap: spacing.xxs },
  inlineGoal: { width: '50%', maxWidth: MAX_GOAL_WIDTH },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.gutter / 2,
  },
  singleColumn: { justifyContent: 'center' },
  column: {
    maxWidth: MAX_COLUMN_WIDTH,
    paddingHorizontal: spacing.gutter / 2,
    paddingTop: spacing.lg,
  },
}));
