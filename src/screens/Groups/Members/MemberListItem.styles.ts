import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ sizes, spacing }) => ({
  // The margins give the button's transparent edges to the name.
  menuSlot: { width: sizes.touchTarget, marginHorizontal: -spacing.md },
}));
