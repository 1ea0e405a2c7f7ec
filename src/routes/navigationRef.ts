import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParams } from './routes';

/** Navigates from outside a screen, as for a tapped notification. */
export const rootNavigationRef = createNavigationContainerRef<RootStackParams>();
