import { defineStyles } from '../../theme';

export const buildStyles = defineStyles(
  ({ colors, opacities, radii, sizes, spacing, typography }) => ({
    inlinePicker: { alignSelf: 'center' },
    fieldRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    field: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.control,
      paddingHorizontal: spacing.lg,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.control,
      backgroundColor: colors.background,
    },
    pressedField: { opacity: opacities.pressed },
    fieldText: { ...typography.subheading, flexShrink: 1, color: colors.text },
  }),
);
