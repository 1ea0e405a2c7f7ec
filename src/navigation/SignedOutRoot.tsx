import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { SignedOutParams } from '../routes/signedOutRoutes';
import { CheckEmailScreen } from '../screens/Accounts/CheckEmail/CheckEmailScreen';
import { ForgotPasswordScreen } from '../screens/Accounts/ForgotPassword/ForgotPasswordScreen';
import { SignInScreen } from '../screens/Accounts/SignIn/SignInScreen';
import { SignInLinkScreen } from '../screens/Accounts/SignInLink/SignInLinkScreen';
import { SignUpScreen } from '../screens/Accounts/SignUp/SignUpScreen';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<SignedOutParams>();

export function SignedOutRoot(): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <Stack.Screen name="CheckEmail" component={CheckEmailScreen} />
        <Stack.Screen
          name="SignInLink"
          component={SignInLinkScreen}
          options={{ animation: 'fade' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
