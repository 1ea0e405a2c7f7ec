import { defineStyles } from '../../../theme';

/** Enough for the Offline banner together with a failed outbox entry and its buttons. */
const BACKDROP_OVERHANG = 280;

export const buildStyles = defineStyles(({ colors, radii, spacing }) => ({
  bar: { marginBottom: -spacing.md },
  // Fills the gap that a notice or an overscroll opens between the bar and the panel.
  backdrop: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: -BACKDROP_OVERHANG,
    left: 0,
    backgroundColor: colors.tint,
  },
  panel: {
    gap: spacing.lg,
    marginHorizontal: -spacing.screenMargin,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.sm,
    paddingBottom: spacing.gutter,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.tint,
  },
}));
