import { defineStyles } from '../../../theme';

const THUMBNAIL_HEIGHT = 132;
const FRAME_WIDTH = 2;

export const buildStyles = defineStyles(({ colors, radii, spacing }) => ({
  frame: {
    alignSelf: 'stretch',
    height: THUMBNAIL_HEIGHT,
    overflow: 'hidden',
    borderWidth: FRAME_WIDTH,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  selectedFrame: { borderColor: colors.primary },
  // Together these show the right half of a full-width sketch.
  rightHalf: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: '50%',
    overflow: 'hidden',
  },
  fullWidth: { position: 'absolute', top: 0, right: 0, bottom: 0, width: '200%' },
  screen: { flex: 1, gap: spacing.sm, paddingBottom: spacing.sm },
  header: { flex: 5, borderBottomLeftRadius: radii.small, borderBottomRightRadius: radii.small },
  card: {
    flex: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
  },
  textLine: { flex: 1, height: spacing.xs, borderRadius: radii.pill },
  button: { flex: 2, marginHorizontal: spacing.sm, borderRadius: radii.pill },
}));
