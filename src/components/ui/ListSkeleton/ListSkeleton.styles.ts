import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ colors, radii, sizes, spacing, typography }) => ({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  block: { borderRadius: radii.control, backgroundColor: colors.border },
  tile: { width: sizes.control, height: sizes.control },
  lines: { flex: 1, gap: spacing.sm },
  titleLine: { width: '70%', height: typography.body.fontSize },
  subtitleLine: { width: '45%', height: typography.footnote.fontSize },
}));
