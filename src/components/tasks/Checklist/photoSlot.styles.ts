import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, sizes }) => ({
  slot: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
  empty: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.starOutline },
  overlay: { position: 'absolute', backgroundColor: colors.photoScrim, pointerEvents: 'none' },
  failedOverlay: { borderWidth: 2, borderColor: colors.countBadge },
}));
