import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, spacing }) => ({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  image: { position: 'absolute', width: '100%', height: '100%' },
  failure: {
    gap: spacing.md,
    margin: spacing.gutter,
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.photoScrim,
  },
}));
