import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, sizes, spacing }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  fill: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  titles: { flex: 1, justifyContent: 'center', gap: spacing.xxs },
  subtitle: { marginBottom: spacing.sm },
  // ScrollView grows by default, which would stretch a short sheet to the full height.
  scrollView: { flexGrow: 0 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  // Most of the gap belongs to the footer, so that scrolling content does not touch its button.
  contentAboveFooter: { paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md },
}));
