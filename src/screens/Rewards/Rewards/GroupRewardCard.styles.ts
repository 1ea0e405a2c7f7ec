import { defineStyles } from '../../../theme';

const AMOUNT_FIELD_MIN_WIDTH = 112;

export const buildStyles = defineStyles(({ spacing }) => ({
  total: { textAlign: 'right' },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  amountField: { flexGrow: 1, flexBasis: AMOUNT_FIELD_MIN_WIDTH },
  amountInput: { fontWeight: '700' },
  contributeButton: { flexGrow: 8 },
  statusRow: { flexDirection: 'row' },
}));
