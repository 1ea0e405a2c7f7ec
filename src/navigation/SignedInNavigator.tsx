import { NavigationContainer } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { NewPasswordOffer } from '../components/accounts/NewPasswordOffer/NewPasswordOffer';
import { rootNavigationRef } from '../routes/navigationRef';
import { RootStack } from './RootStack';
import { SessionEffects } from './SessionEffects';
import { useNavigationTheme } from './useNavigationTheme';

interface SignedInNavigatorProps {
  shouldOfferNewPassword: boolean;
  onRouteChange(routeName: string | undefined): void;
}

export function SignedInNavigator({
  shouldOfferNewPassword,
  onRouteChange,
}: SignedInNavigatorProps): ReactElement {
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  return (
    <NavigationContainer
      ref={rootNavigationRef}
      theme={useNavigationTheme()}
      onReady={() => setIsNavigationReady(true)}
      onStateChange={state => onRouteChange(state?.routes[state.index]?.name)}
    >
      <RootStack />
      {isNavigationReady && <SessionEffects />}
      {shouldOfferNewPassword && (
        <NewPasswordOffer onAccept={() => rootNavigationRef.navigate('ChangePassword')} />
      )}
    </NavigationContainer>
  );
}
