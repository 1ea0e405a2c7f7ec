import { defineStyles } from '../../../theme';

const MAX_KEYPAD_WIDTH = 340;
const MAX_KEY_HEIGHT = 72;

export const buildStyles = defineStyles(
  ({ colors, opacities, radii, shadows, sizes, spacing }) => ({
    keypad: {
      flexGrow: 1,
      alignSelf: 'center',
      justifyContent: 'center',
      width: '100%',
      maxWidth: MAX_KEYPAD_WIDTH,
      gap: spacing.md,
    },
    row: {
      flexGrow: 1,
      flexDirection: 'row',
      gap: spacing.md,
      minHeight: sizes.touchTarget,
      maxHeight: MAX_KEY_HEIGHT,
    },
    key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.card },
    digitKey: { backgroundColor: colors.surface, boxShadow: shadows.control },
    disabled: { opacity: opacities.disabled },
  }),
);
