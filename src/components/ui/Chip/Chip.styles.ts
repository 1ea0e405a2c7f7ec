import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(
  ({ colors, opacities, radii, shadows, sizes, spacing }) => ({
    chip: {
      minWidth: sizes.touchTarget,
      maxWidth: '100%',
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    raised: { boxShadow: shadows.control },
    outlined: { borderWidth: 1, borderColor: colors.border },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    disabled: { opacity: opacities.disabled },
    label: { flexShrink: 1 },
  }),
);
