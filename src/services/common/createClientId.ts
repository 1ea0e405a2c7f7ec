import uuid from 'react-native-uuid';

/** An id for a request or a client-written document. It is unique, but it is not a secret. */
export function createClientId(): string {
  return uuid.v4();
}
