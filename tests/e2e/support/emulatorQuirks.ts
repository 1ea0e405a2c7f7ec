/**
 * A listener of the Firestore emulator can miss a write that commits while the listener is being
 * added. A test with this tag is retried once. It is for tests in which the app itself does both at
 * once, as on sign-up, launch or reconnect. Other tests wait for the screen to load before writing.
 */
export const MISSED_WRITE_TAG = '@emulator-missed-write';
