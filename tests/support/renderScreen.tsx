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

  render(
    <AppProviders services={services} store={session.store} signOut={signOut}>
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
  return { ...session, services, navigationActions, signOut };
}
