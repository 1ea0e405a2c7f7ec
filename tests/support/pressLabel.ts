import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the control with this accessibility label, and flushes the promises that it starts. */
export async function pressLabel(label) {
  await act(async () => void fireEvent.press(screen.getByLabelText(label)));
}
