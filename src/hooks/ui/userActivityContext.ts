import { createContext } from 'react';

/** Records a use of the app that causes no touch in its views, such as typing. */
export const UserActivityContext = createContext<() => void>(() => undefined);
