import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.photoBackground },
  bar: {
    position: 'absolute',
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    backgroundColor: colors.photoScrim,
  },
  topBar: { top: 0 },
  bottomBar: { bottom: 0 },
  label: { flex: 1 },
}));
