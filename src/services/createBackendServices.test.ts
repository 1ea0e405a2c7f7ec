import { initializeApp } from 'firebase/app';
import { initializeFirebase } from './createBackendServices';

jest.mock('firebase/app', () => ({ initializeApp: jest.fn() }));
jest.mock('firebase/auth', () => ({ initializeAuth: jest.fn() }));
jest.mock('firebase/firestore', () => ({ getFirestore: jest.fn() }));
jest.mock('firebase/functions', () => ({ getFunctions: jest.fn() }));

// Auth stores a login under its app's name, so a change here signs existing users out.
it.each([
  [0, undefined],
  [1, 'slot-1'],
])('gives the Firebase app of slotIndex=%i the name %s', (slotIndex, expectedName) => {
  initializeFirebase({}, {}, slotIndex);

  expect(initializeApp).toHaveBeenLastCalledWith({}, expectedName);
});
