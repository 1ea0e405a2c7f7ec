import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(({ typography }) => ({
  ...typography,
  centered: { textAlign: 'center' },
}));
