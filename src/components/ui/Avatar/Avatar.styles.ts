import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  glyph: { color: colors.onSolid, fontWeight: '800' },
}));
