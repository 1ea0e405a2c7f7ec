import { defineStyles } from '../../../theme';

export const buildStyles = defineStyles(() => ({ fill: { flex: 1 } }));
