import { defineStyles } from '../../../theme';

/** The widest gap at which the four filters and the search button share one line at 320 pt. */
const CONTROL_GAP = 6;

export const buildStyles = defineStyles(({ radii, shadows, spacing }) => ({
  filterRow: { flexDirection: 'row', gap: CONTROL_GAP },
  filters: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: CONTROL_GAP },
  filterChip: { flexGrow: 1, paddingHorizontal: spacing.xs },
  searchButton: { borderRadius: radii.control, boxShadow: shadows.control },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  searchField: { flex: 1 },
}));
