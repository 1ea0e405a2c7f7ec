import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(() => ({
  viewport: { flex: 1, overflow: 'hidden' },
  pages: { flex: 1, flexDirection: 'row' },
  page: { flex: 1 },
}));
