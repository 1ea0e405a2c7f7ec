import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  // Hides the rows that have scrolled below the bar. The shadow fades its top edge.
  backdrop: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.background,
    boxShadow: `0px 0px 16px 16px ${colors.background}`,
  },
  bar: {
    position: 'absolute',
    left: spacing.screenMargin - spacing.xs,
    right: spacing.screenMargin - spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  tabList: {
    flex: 1,
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  // Each starts from the width of its label: five equal tabs would cut the longest at 320 pt.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  selectedLabel: { fontWeight: '700' },
  badge: { position: 'absolute', top: spacing.xs, left: '50%', marginLeft: spacing.xs },
  addButton: {
    width: sizes.addButton,
    height: sizes.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
