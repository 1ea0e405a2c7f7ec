import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, sizes, spacing }) => ({
  table: { gap: 0, paddingVertical: spacing.sm, paddingRight: spacing.sm },
  row: { minHeight: sizes.control, flexDirection: 'row' },
  headerRow: { minHeight: sizes.touchTarget },
  featureCell: { flex: 1, justifyContent: 'center', paddingVertical: spacing.sm },
  freeCell: { width: '20%', alignItems: 'center', justifyContent: 'center' },
  premiumCell: {
    width: '32%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  columnTop: { borderTopLeftRadius: radii.control, borderTopRightRadius: radii.control },
  columnBottom: { borderBottomLeftRadius: radii.control, borderBottomRightRadius: radii.control },
}));
