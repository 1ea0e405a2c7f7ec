import { useState, type ReactElement } from 'react';
import { WelcomeLayout } from '../../../components/accounts/WelcomeLayout/WelcomeLayout';
import { Button } from '../../../components/ui/Button/Button';
import { Notice } from '../../../components/ui/Notice/Notice';
import { UiProviders } from '../../../components/ui/UiProviders/UiProviders';
import { describeError } from '../../../errors/errorMessages';
import { useHasManagedAccount } from '../../../hooks/session/useHasManagedAccount';
import { eraseQueryCache } from '../../../redux/sessionStorage';
import { captureError } from '../../../services/errorReporter/captureError';
import { reportFailures } from '../../../services/errorReporter/reportFailures';
import type { Services } from '../../../services/Services';
import { listStoredUserIds } from '../../../services/storage/userStorage';
import { AppThemeProvider, DEFAULT_ACCENT } from '../../../theme';
import { showToast } from '../../../toast/showToast';

interface RecoveryScreenProps {
  services: Services;
  onRestart(): void;
}

async function eraseQueryCaches({ storage }: Services): Promise<void> {
  const userIds = await listStoredUserIds(storage);
  await Promise.all(userIds.map(userId => eraseQueryCache(storage, userId)));
}

/** Replaces the whole app after a render error, so it has its own providers and reads no store. */
export function RecoveryScreen({ services, onRestart }: RecoveryScreenProps): ReactElement {
  const canShowLinks = useHasManagedAccount(services) === false;
  const [isRestarting, setIsRestarting] = useState(false);

  async function restartApp(): Promise<void> {
    setIsRestarting(true);
    // A corrupt cached document would repeat the error. A failed erasure must not block the restart.
    await reportFailures(services.errorReporter, 'eraseQueryCache', [eraseQueryCaches(services)]);
    onRestart();
  }

  async function openSupportPage(): Promise<void> {
    try {
      await services.openUrl(services.links.supportUrl);
    } catch (cause) {
      const error = captureError(services.errorReporter, 'openSupportPage', cause);
      showToast({ tone: 'danger', title: describeError(error) });
    }
  }

  return (
    <AppThemeProvider appearance="system" accent={DEFAULT_ACCENT}>
      <UiProviders>
        <WelcomeLayout
          title="Something went wrong"
          text="Sorry about that. A restart usually fixes it."
        >
          <Notice
            tone="success"
            title="Your stars are safe"
            text="So is anything waiting to be sent. Your lists will download again once you're online."
          />
          <Button label="Restart Tallystar" isLoading={isRestarting} onPress={restartApp} />
          {canShowLinks && (
            <Button label="Contact support" variant="text" onPress={openSupportPage} />
          )}
        </WelcomeLayout>
      </UiProviders>
    </AppThemeProvider>
  );
}
