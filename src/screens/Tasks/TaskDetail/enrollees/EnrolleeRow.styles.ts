import { defineStyles } from '../../../../theme';

/** With less width than this for the name, the actions move to a line of their own. */
const MIN_IDENTITY_WIDTH = 120;

export const buildStyles = defineStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  identity: { flexGrow: 1, flexBasis: MIN_IDENTITY_WIDTH },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
}));
