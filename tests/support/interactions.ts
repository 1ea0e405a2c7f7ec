import { act, fireEvent, screen } from '@testing-library/react-native';

/** Fires the event, and flushes the promises that its handler starts. */
async function fireAndFlush(element, eventName, ...eventArguments) {
  fireEvent(element, eventName, ...eventArguments);
  await act(async () => {});
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function pressControl(name, role = 'button') {
  return fireAndFlush(screen.getByRole(role, { name }), 'press');
}

/** For a row or card, whose accessible name is longer than the text that identifies it. */
export function pressText(text) {
  return fireAndFlush(screen.getByText(text), 'press');
}

export function pressEnter(label) {
  return fireAndFlush(screen.getByLabelText(label), 'submitEditing');
}

export function fillField(label, text) {
  return fireAndFlush(screen.getByLabelText(label), 'changeText', text);
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fillField(label, text);
  }
}
