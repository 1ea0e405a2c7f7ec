import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

AppState.addEventListener.mockImplementation((_eventName, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

export function setAppState(appState) {
  AppState.currentState = appState;
  return act(async () => listeners.forEach(listener => listener(appState)));
}
