import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { UiProviders } from '../UiProviders/UiProviders';
import { FloatingTabBar } from './FloatingTabBar';

const Tab = createBottomTabNavigator();

function TestScreen({ route }) {
  return <Text>{route.name} screen</Text>;
}

function renderTabs({ isKeyboardVisible = false, chatBadgeCount = undefined } = {}) {
  jest
    .mocked(useKeyboardState)
    .mockImplementation(selector => selector({ isVisible: isKeyboardVisible }));
  render(
    <NavigationContainer>
      <Tab.Navigator tabBar={props => <FloatingTabBar {...props} />}>
        <Tab.Screen name="Tasks" component={TestScreen} />
        <Tab.Screen name="Chat" component={TestScreen} options={{ tabBarBadge: chatBadgeCount }} />
      </Tab.Navigator>
    </NavigationContainer>,
    { wrapper: UiProviders },
  );
}

it('navigates to the pressed tab', () => {
  renderTabs();

  fireEvent.press(screen.getByRole('tab', { name: 'Chat' }));

  expect(screen.getByText('Chat screen')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Chat' })).toBeSelected();
});

it('includes the badge count in the accessible name', () => {
  renderTabs({ chatBadgeCount: 3 });

  expect(screen.getByRole('tab', { name: 'Chat, 3 new' })).toBeOnTheScreen();
});

it('hides while the keyboard is visible', () => {
  renderTabs({ isKeyboardVisible: true });

  expect(screen.queryByRole('tab')).toBeNull();
});
