import { NavigationContainer } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useDevice } from '../hooks/session/useDevice';
import { rootNavigationRef } from '../routes/navigationRef';
import { RootStack } from './RootStack';
import { SessionEffects } from './SessionEffects';
import { useNavigationTheme } from './useNavigationTheme';

export function SignedInNavigator(): ReactElement {
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  const { initialRoutes } = useDevice();
  return (
    <NavigationContainer
      ref={rootNavigationRef}
      initialState={initialRoutes.length > 0 ? { routes: initialRoutes } : undefined}
      theme={useNavigationTheme()}
      onReady={() => setIsNavigationReady(true)}
    >
      <RootStack />
      {isNavigationReady && <SessionEffects />}
    </NavigationContainer>
  );
}
