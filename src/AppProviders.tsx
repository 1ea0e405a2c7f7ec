import { useEffect, type ReactElement, type ReactNode } from 'react';
import { SessionProvider } from './components/family/SessionProvider/SessionProvider';
import { UiProviders } from './components/ui/UiProviders/UiProviders';
import { useAppSelector } from './hooks/common/storeHooks';
import { useServices } from './hooks/common/useServices';
import { AccountActionsContext, type AccountActions } from './hooks/session/useAccountActions';
import { DeviceContext } from './hooks/session/useDevice';
import { selectAppearance } from './redux/appearance/appearanceSlice';
import type { Device } from './redux/device/deviceState';
import { AppThemeProvider } from './theme';

interface AppProvidersProps {
  device: Device;
  accountActions: AccountActions;
  children: ReactNode;
}

function StoredThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { mode, accent } = useAppSelector(selectAppearance);
  const { setNativeAppearance } = useServices();
  useEffect(() => setNativeAppearance(mode), [mode, setNativeAppearance]);
  return (
    <AppThemeProvider appearance={mode} accent={accent}>
      {children}
    </AppThemeProvider>
  );
}

export function AppProviders({
  device,
  accountActions,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <DeviceContext value={device}>
      <AccountActionsContext value={accountActions}>
        <SessionProvider session={device.activeSession}>
          <StoredThemeProvider>
            <UiProviders>{children}</UiProviders>
          </StoredThemeProvider>
        </SessionProvider>
      </AccountActionsContext>
    </DeviceContext>
  );
}
