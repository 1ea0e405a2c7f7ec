import { defineStyles } from '../../../theme';

const DOT_DIAMETER = 18;
const MAX_BODY_HEIGHT = 520;

export const buildStyles = defineStyles(({ colors, radii, sizes, spacing, typography }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.tint,
  },
  backButton: { position: 'absolute', left: spacing.gutter },
  // Two lines high, so that the keys stay in position when an error replaces the text.
  message: { minHeight: 2 * typography.body.lineHeight },
  dots: { flexDirection: 'row', gap: spacing.lg },
  dot: {
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    borderWidth: 2,
    borderColor: colors.onTint,
    borderRadius: radii.pill,
  },
  filledDot: { backgroundColor: colors.onTint },
  body: {
    flexGrow: 2,
    maxHeight: MAX_BODY_HEIGHT,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  footer: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xxl,
    marginTop: spacing.sm,
  },
}));
