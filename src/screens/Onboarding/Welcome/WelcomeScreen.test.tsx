import { act, screen } from '@testing-library/react-native';
import { pressControl } from '../../../../tests/support/interactions';
import { createAccountServices, renderApp } from '../../../../tests/support/renderApp';
import { TEST_USER } from '../../../../tests/support/testServices';

it.each([
  ['Create an account', 'Name'],
  ['I have a code', 'Code'],
  ['Sign in', 'Password'],
])('leads from %j to the field %j on the first launch', async (buttonName, expectedLabel) => {
  await renderApp(createAccountServices(null));

  await pressControl(buttonName);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('is replaced by Sign-in on a device that has had an account', async () => {
  const services = createAccountServices(TEST_USER);
  await renderApp(services);
  await act(() => jest.advanceTimersByTimeAsync(100));
  await act(() => services.auth.signOut());
  screen.unmount();

  await renderApp(services);

  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});
