import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  // Extends into the card's padding, so that the icons of 44 pt buttons align with the other rows.
  list: { marginHorizontal: -spacing.md },
  row: { flexDirection: 'row', borderRadius: radii.control },
  draggedRow: { zIndex: 1, backgroundColor: colors.background, boxShadow: shadows.floating },
  divider: { position: 'absolute', top: 0, left: spacing.md, right: spacing.md },
  handle: { height: sizes.row, justifyContent: 'center' },
  content: { flex: 1 },
}));
