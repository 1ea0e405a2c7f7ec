import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { useSignInLinkHandler } from '../hooks/accounts/useSignInLinkHandler';
import { useAppSelector } from '../hooks/common/storeHooks';
import { usePendingCode } from '../hooks/links/usePendingCode';
import { useDevice } from '../hooks/session/useDevice';
import { selectHasSignedIn } from '../redux/onboarding/onboardingSlice';
import { selectSessionEndReason } from '../redux/session/sessionSlice';
import type { SignedOutParams } from '../routes/signedOutRoutes';
import { CheckEmailScreen } from '../screens/Accounts/CheckEmail/CheckEmailScreen';
import { EnterCodeScreen } from '../screens/Accounts/EnterCode/EnterCodeScreen';
import { ForgotPasswordScreen } from '../screens/Accounts/ForgotPassword/ForgotPasswordScreen';
import { KeepPasswordScreen } from '../screens/Accounts/KeepPassword/KeepPasswordScreen';
import { ResetPasswordScreen } from '../screens/Accounts/ResetPassword/ResetPasswordScreen';
import { SignInScreen } from '../screens/Accounts/SignIn/SignInScreen';
import { SignInLinkScreen } from '../screens/Accounts/SignInLink/SignInLinkScreen';
import { SignUpScreen } from '../screens/Accounts/SignUp/SignUpScreen';
import { WelcomeScreen } from '../screens/Onboarding/Welcome/WelcomeScreen';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<SignedOutParams>();

function useIsNewDevice(): boolean {
  const hasSignedIn = useAppSelector(selectHasSignedIn);
  const sessionEndReason = useAppSelector(selectSessionEndReason);
  return useDevice().accounts.length === 0 && !hasSignedIn && !sessionEndReason;
}

export function SignedOutRoot(): ReactElement {
  const navigationRef = useNavigationContainerRef<SignedOutParams>();
  const initialRouteName = useIsNewDevice() ? 'Welcome' : 'SignIn';
  const pairingLink = usePendingCode('pairing');

  useSignInLinkHandler(code => {
    const route = navigationRef.getCurrentRoute();
    const expectedEmail = route?.name === 'CheckEmail' ? route.params.email : undefined;
    navigationRef.navigate('SignInLink', { type: 'signIn', code, expectedEmail });
  });

  useEffect(() => {
    if (pairingLink.code !== null) {
      pairingLink.clearCode();
      navigationRef.navigate('SignInLink', { type: 'pairing', code: pairingLink.code });
    }
  }, [navigationRef, pairingLink]);

  return (
    <NavigationContainer ref={navigationRef} theme={useNavigationTheme()}>
      <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <Stack.Screen name="CheckEmail" component={CheckEmailScreen} />
        <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
        <Stack.Screen name="KeepPassword" component={KeepPasswordScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen
          name="SignInLink"
          component={SignInLinkScreen}
          options={{ animation: 'fade' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
