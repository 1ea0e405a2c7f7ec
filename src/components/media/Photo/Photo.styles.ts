import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, spacing }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.border,
  },
  failure: { alignItems: 'center', gap: spacing.xs },
  image: { position: 'absolute', width: '100%', height: '100%' },
}));
