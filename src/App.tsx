import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { PendingCodesProvider } from './navigation/PendingCodesProvider';
import { SessionRoot } from './navigation/SessionRoot';
import { UpdateGate } from './navigation/UpdateGate';
import { RecoveryScreen } from './screens/Session/Recovery/RecoveryScreen';
import type { Services } from './services/Services';

export function App({ services }: { services: Services }): ReactElement {
  // The provider is outside the boundary, so that a recovery does not handle the launch URL again.
  return (
    <PendingCodesProvider services={services}>
      <ErrorBoundary
        onError={error => services.errorReporter.reportError('renderApp', error)}
        fallbackRender={({ resetErrorBoundary }) => (
          <RecoveryScreen services={services} onRestart={resetErrorBoundary} />
        )}
      >
        <UpdateGate services={services}>
          <SessionRoot services={services} />
        </UpdateGate>
      </ErrorBoundary>
    </PendingCodesProvider>
  );
}
