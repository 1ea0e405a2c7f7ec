import { defineStyles } from '../../../theme';

const MIN_WIDTH = 80;
const MAX_WIDTH = '78%';
const PHOTO_WIDTH = 204;
const TAIL_RADIUS = 6;

export const buildStyles = defineStyles(({ colors, radii, shadows, spacing }) => ({
  container: { paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  ownRow: { justifyContent: 'flex-end' },
  bubble: {
    minWidth: MIN_WIDTH,
    maxWidth: MAX_WIDTH,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  ownBubble: { borderBottomRightRadius: TAIL_RADIUS, backgroundColor: colors.primary },
  otherBubble: { borderBottomLeftRadius: TAIL_RADIUS, backgroundColor: colors.surface },
  removedBubble: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  photoBubble: { width: PHOTO_WIDTH + 2 * spacing.xs },
  photo: {
    width: PHOTO_WIDTH,
    aspectRatio: 5 / 4,
    marginTop: spacing.xs,
    marginHorizontal: spacing.xs,
    borderRadius: radii.card - spacing.xs,
  },
  content: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  removedText: { fontStyle: 'italic' },
  status: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: spacing.xs },
  failure: { alignItems: 'flex-end', gap: spacing.sm, paddingTop: spacing.sm },
  failureReason: { maxWidth: MAX_WIDTH, textAlign: 'right' },
  failureButtons: { flexDirection: 'row', gap: spacing.sm },
}));
