import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { UiProviders } from './components/ui/UiProviders/UiProviders';
import { useAppSelector } from './hooks/common/storeHooks';
import { ServicesContext, useServices } from './hooks/common/useServices';
import { SignOutContext } from './hooks/session/useSignOut';
import { selectAppearance } from './redux/appearance/appearanceSlice';
import type { SignOut } from './redux/sessionManager';
import type { AppStore } from './redux/store';
import type { Services } from './services/Services';
import { AppThemeProvider } from './theme';

interface AppProvidersProps {
  services: Services;
  store: AppStore;
  signOut: SignOut;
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
  services,
  store,
  signOut,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <SignOutContext value={signOut}>
        <Provider store={store}>
          <StoredThemeProvider>
            <UiProviders>{children}</UiProviders>
          </StoredThemeProvider>
        </Provider>
      </SignOutContext>
    </ServicesContext>
  );
}
