import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBarBackground: { backgroundColor: colors.tint },
  content: { paddingTop: 0 },
  backButton: { position: 'absolute', top: spacing.lg, left: spacing.screenMargin },
  introduction: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.gutter,
  },
  heading: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.md },
  inlineHeading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  title: { flexShrink: 1 },
  text: { alignSelf: 'stretch' },
  form: { gap: spacing.md, paddingTop: spacing.md },
}));
