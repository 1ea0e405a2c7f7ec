import { defineStyles } from '../../../theme';

const CELL_HEIGHT = 36;
const BAR_HEIGHT = 24;

export const buildStyles = defineStyles(({ colors, radii, spacing }) => ({
  cell: {
    height: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.background,
  },
  done: { backgroundColor: colors.primary },
  pending: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.surface },
  upcoming: { borderWidth: 1, borderColor: colors.border },
  partlyDone: { backgroundColor: colors.warning },
  notDone: { backgroundColor: colors.danger },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  legendBar: { width: spacing.sm },
  barTrack: { height: BAR_HEIGHT, justifyContent: 'flex-end' },
  bar: { height: '100%', borderRadius: spacing.xs },
  doneBar: { backgroundColor: colors.primary },
  pendingBar: { borderWidth: 1.5, borderColor: colors.primary },
  upcomingBar: { borderWidth: 1, borderColor: colors.primary },
  partlyDoneBar: { height: '65%', backgroundColor: colors.starOutline },
  notDoneBar: { height: '35%', backgroundColor: colors.onDanger },
  absentBar: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.controlInactive },
  nothingDueBar: { height: spacing.xxs, backgroundColor: colors.border },
}));
