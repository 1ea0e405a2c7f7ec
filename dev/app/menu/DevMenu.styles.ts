import { initialWindowMetrics } from 'react-native-safe-area-context';
import { defineStyles } from '../../../src/theme';

// The menu renders outside the app's SafeAreaProvider.
const insets = initialWindowMetrics?.insets ?? { top: 0, bottom: 0 };

export const buildStyles = defineStyles(({ colors, opacities, radii, sizes, spacing }) => ({
  fill: { flex: 1 },
  // Beside the header's buttons and narrower than the gutter, where no screen has a control.
  handle: {
    position: 'absolute',
    top: insets.top + spacing.lg,
    right: 0,
    width: spacing.md,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  handleBar: {
    width: spacing.xxs,
    height: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.controlInactive,
    opacity: opacities.disabled,
  },
  menu: { backgroundColor: colors.background },
  content: {
    gap: spacing.lg,
    paddingTop: insets.top + spacing.gutter,
    paddingBottom: insets.bottom + spacing.gutter,
    paddingHorizontal: spacing.gutter,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  section: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
