import { rootNavigationRef } from '../../src/routes/navigationRef';
import { pressControl } from './interactions';
import { renderApp } from './renderApp';
import { CHILD_USER, createSharedDeviceServices, SIBLING_USER, TEST_PIN } from './sharedDevice';
import { TEST_USER } from './testServices';

const DISPLAY_NAMES = { [TEST_USER.id]: 'Maya', [CHILD_USER.id]: 'Leo', [SIBLING_USER.id]: 'Mia' };

/** Launches the whole app on the device of `createSharedDeviceServices`, and returns its services. */
export async function renderSharedDevice(options) {
  const services = await createSharedDeviceServices(options);
  for (const [slotIndex, [id, displayName]] of Object.entries(DISPLAY_NAMES).entries()) {
    services.getSlotServices(slotIndex).database.setDocument('users', { id, displayName });
  }
  await renderApp(services);
  return services;
}

export function getRouteName() {
  return rootNavigationRef.getCurrentRoute().name;
}

/** From Today. */
export function openSwitcher() {
  return pressControl(/^Switch account/);
}

export async function enterPin(pin = TEST_PIN) {
  for (const digit of pin) {
    await pressControl(digit);
  }
}
