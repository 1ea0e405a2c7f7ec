import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useSignInLinkHandler } from '../hooks/accounts/useSignInLinkHandler';
import type { SignedOutParams } from '../routes/signedOutRoutes';
import { CheckEmailScreen } from '../screens/Accounts/CheckEmail/CheckEmailScreen';
import { EnterCodeScreen } from '../screens/Accounts/EnterCode/EnterCodeScreen';
import { ForgotPasswordScreen } from '../screens/Accounts/ForgotPassword/ForgotPasswordScreen';
import { KeepPasswordScreen } from '../screens/Accounts/KeepPassword/KeepPasswordScreen';
import { ResetPasswordScreen } from '../screens/Accounts/ResetPassword/ResetPasswordScreen';
import { SignInScreen } from '../screens/Accounts/SignIn/SignInScreen';
import { SignInLinkScreen } from '../screens/Accounts/SignInLink/SignInLinkScreen';
import { SignUpScreen } from '../screens/Accounts/SignUp/SignUpScreen';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<SignedOutParams>();

export function SignedOutRoot(): ReactElement {
  const navigationRef = useNavigationContainerRef<SignedOutParams>();

  useSignInLinkHandler(code => {
    const route = navigationRef.getCurrentRoute();
    const expectedEmail = route?.name === 'CheckEmail' ? route.params.email : undefined;
    navigationRef.navigate('SignInLink', { code, expectedEmail });
  });

  return (
    <NavigationContainer ref={navigationRef} theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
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
