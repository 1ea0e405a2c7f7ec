import type { ReactElement } from 'react';
import { WelcomeLayout } from '../../../components/accounts/WelcomeLayout/WelcomeLayout';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Button } from '../../../components/ui/Button/Button';
import { Notice } from '../../../components/ui/Notice/Notice';
import { UiProviders } from '../../../components/ui/UiProviders/UiProviders';
import { useHasManagedAccount } from '../../../hooks/session/useHasManagedAccount';
import type { Services } from '../../../services/Services';
import { AppThemeProvider, DEFAULT_ACCENT } from '../../../theme';
import { showToast } from '../../../toast/showToast';

const STORE_NAMES = { android: 'Google Play', ios: 'the App Store' };

interface UpdateRequiredScreenProps {
  services: Services;
  storeUrl: string;
}

/** Replaces every session, so it has its own providers and reads no store. */
export function UpdateRequiredScreen({
  services,
  storeUrl,
}: UpdateRequiredScreenProps): ReactElement {
  const storeName = STORE_NAMES[services.appBuild.platform];
  const canShowLinks = useHasManagedAccount(services) === false;

  async function openStoreListing(): Promise<void> {
    try {
      await services.openUrl(storeUrl);
    } catch (error) {
      services.errorReporter.reportError('openStoreListing', error);
      showToast({
        tone: 'danger',
        title: `We couldn't open ${storeName}`,
        message: 'Open it yourself and search for Tallystar.',
      });
    }
  }

  return (
    <AppThemeProvider appearance="system" accent={DEFAULT_ACCENT}>
      <UiProviders>
        <WelcomeLayout
          title="Update Tallystar"
          text={'This version no longer works.\nGet the latest one to carry on.'}
        >
          <Notice
            tone="success"
            title="Your stars are safe"
            text="Anything waiting to be sent stays on this device and goes out after the update, so don't delete the app."
          />
          {canShowLinks ? (
            <Button label={`Open ${storeName}`} onPress={openStoreListing} />
          ) : (
            <AppText isCentered>{`An adult can update it in ${storeName}.`}</AppText>
          )}
        </WelcomeLayout>
      </UiProviders>
    </AppThemeProvider>
  );
}
