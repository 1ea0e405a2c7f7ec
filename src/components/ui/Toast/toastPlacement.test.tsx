import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useHeaderToasts } from '../../../hooks/ui/useToastPlacement';
import { clearToasts, showToast } from '../../../toast/showToast';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { FloatingTabBar } from '../FloatingTabBar/FloatingTabBar';
import { UiProviders } from '../UiProviders/UiProviders';

const Tab = createBottomTabNavigator();

function ChatScreen() {
  useHeaderToasts();
  return null;
}

function TabNavigator() {
  return (
    <NavigationContainer>
      <Tab.Navigator tabBar={props => <FloatingTabBar {...props} />}>
        <Tab.Screen name="Tasks">{() => null}</Tab.Screen>
        <Tab.Screen name="Chat" component={ChatScreen} />
      </Tab.Navigator>
    </NavigationContainer>
  );
}

function renderWithToast(content, keyboard = { isVisible: false, height: 0 }) {
  jest.mocked(useKeyboardState).mockImplementation(selector => selector(keyboard));
  render(content, { wrapper: UiProviders });
  act(() => showToast({ tone: 'success', title: 'Saved' }));
}

const selectTab = name => fireEvent.press(screen.getByRole('tab', { name }));
const getToastContainer = () => screen.getByTestId('toast-container');

it('is 8 pt above the tab bar, whose top is at 82 pt', () => {
  renderWithToast(<TabNavigator />);

  expect(getToastContainer()).toHaveStyle({ marginBottom: 90 });
});

it('is 24 pt above the keyboard', () => {
  renderWithToast(<TabNavigator />, { isVisible: true, height: 300 });

  expect(getToastContainer()).toHaveStyle({ marginBottom: 324 });
});

it('is at the top while a sheet is open', () => {
  renderWithToast(<BottomSheet isVisible title="Options" onClose={jest.fn()} />);

  expect(getToastContainer()).toHaveStyle({ marginTop: 8 });
});

it("moves between the header's outer 44 pt buttons when the focused screen requests it", () => {
  renderWithToast(<TabNavigator />);

  selectTab('Chat');

  expect(getToastContainer()).toHaveStyle({ marginTop: 12, marginHorizontal: 68 });
});

it('limits the title of a banner in the header to 2 lines', () => {
  renderWithToast(<TabNavigator />);
  selectTab('Chat');
  act(clearToasts);

  act(() => showToast({ tone: 'info', title: 'Leo submitted', onPress() {} }));

  expect(screen.getByText('Leo submitted')).toHaveProp('numberOfLines', 2);
});

it('ignores the request of a screen that has lost focus', () => {
  renderWithToast(<TabNavigator />);
  selectTab('Chat');

  selectTab('Tasks');

  expect(getToastContainer()).toHaveStyle({ marginBottom: 90 });
});
