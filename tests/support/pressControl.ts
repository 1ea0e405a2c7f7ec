import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a control, and waits for the promises that the press starts. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(async () => {});
}
