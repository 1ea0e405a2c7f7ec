import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { AppProviders } from '../../src/AppProviders';
import { rootNavigationRef } from '../../src/routes/navigationRef';
import { createTestServices, TEST_USER } from './testServices';
import { openTestSession } from './testSession';

const Stack = createNativeStackNavigator();

/**
 * Renders `component` as the only screen of a stack, with the real store. `navigationActions`
 * collects each attempt to leave it, such as `{ type: 'NAVIGATE', payload: { name, params } }`.
 */
export async function renderScreen(
  component,
  { params, services = createTestServices(), user = TEST_USER } = {},
) {
  const session = await openTestSession(services, user);
  const navigationActions = [];
  const signOut = jest.fn().mockResolvedValue(undefined);
  const accounts = user ? [{ user, session, pin: null, isPinRequired: false }] : [];
  const device = {
    accounts,
    activeAccount: accounts[0] ?? null,
    activeSession: session,
    isLocked: false,
    initialRoutes: [],
    switchAccount: jest.fn().mockResolvedValue(undefined),
  };
  const accountActions = {
    openSwitcher: jest.fn(),
    addPairedAccount: jest.fn().mockResolvedValue(true),
    signOut,
  };

  render(
    <AppProviders device={device} accountActions={accountActions}>
      <NavigationContainer
        ref={rootNavigationRef}
        onUnhandledAction={action => navigationActions.push(action)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="ScreenUnderTest" component={component} initialParams={params} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await act(async () => {});
  return { ...session, device, accountActions, navigationActions, signOut };
}
