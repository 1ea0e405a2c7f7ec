import { NavigationContainer } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { rootNavigationRef } from '../routes/navigationRef';
import { RootStack } from './RootStack';
import { SessionEffects } from './SessionEffects';
import { useNavigationTheme } from './useNavigationTheme';

export function SignedInNavigator(): ReactElement {
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  return (
    <NavigationContainer
      ref={rootNavigationRef}
      theme={useNavigationTheme()}
      onReady={() => setIsNavigationReady(true)}
    >
      <RootStack />
      {isNavigationReady && <SessionEffects />}
    </NavigationContainer>
  );
}
