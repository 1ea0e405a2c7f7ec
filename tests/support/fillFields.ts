import { act, fireEvent, screen } from '@testing-library/react-native';

/** Types each value into the field whose label is its key. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  }
}
