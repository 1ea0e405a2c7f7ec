import type { ReactElement, ReactNode } from 'react';
import { Provider } from 'react-redux';
import { ServicesContext } from '../../../hooks/common/useServices';
import type { Session } from '../../../redux/openSession';

interface SessionProviderProps {
  session: Session;
  children: ReactNode;
}

/** Makes `children` read and act as the user of `session`. */
export function SessionProvider({ session, children }: SessionProviderProps): ReactElement {
  return (
    <ServicesContext value={session.services}>
      <Provider store={session.store}>{children}</Provider>
    </ServicesContext>
  );
}
