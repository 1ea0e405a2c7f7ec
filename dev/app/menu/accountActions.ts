import {
  buildActiveMembersQuery,
  buildMyMembershipsQuery,
} from '../../../src/queries/groupQueries';
import type { Device } from '../../../src/redux/device/deviceState';
import { findDevice } from '../../../src/redux/device/sharedSessionManager';
import type { Services } from '../../../src/services/Services';
import { PARENT_LOGIN, TEST_LOGIN_PASSWORD, TEST_PIN, type TestLogin } from '../../seed/testLogins';
import { fetchDocuments } from './fetchDocuments';

function getDevice(rootServices: Services): Device {
  const device = findDevice(rootServices);
  if (!device) {
    throw new Error('The app has no open session');
  }
  return device;
}

/** Replaces a device's only account, which needs no PIN. A shared device keeps its accounts. */
export async function signInAs(rootServices: Services, { id, email }: TestLogin): Promise<void> {
  const { accounts, openSignIn, switchAccount } = getDevice(rootServices);
  if (accounts.some(({ user }) => user.id === id)) {
    return switchAccount(id);
  }
  if (accounts.length > 1) {
    await openSignIn();
  }
  const { auth } = getDevice(rootServices).activeSession.services;
  await auth.signInWithPassword(email, TEST_LOGIN_PASSWORD);
}

/** Replaces the device's accounts with the demo parent and the child profiles of her groups. */
export async function setUpSharedDevice(rootServices: Services): Promise<void> {
  const { accounts, addAccount, savePin, signOut, switchAccount } = getDevice(rootServices);
  for (const { session } of accounts) {
    await signOut(session);
  }
  await signInAs(rootServices, PARENT_LOGIN);
  await savePin(TEST_PIN);

  const { services } = getDevice(rootServices).activeSession;
  const memberships = await fetchDocuments(services, buildMyMembershipsQuery(PARENT_LOGIN.id));
  for (const { groupId } of memberships.filter(({ role }) => role !== 'member')) {
    const members = await fetchDocuments(services, buildActiveMembersQuery(groupId));
    for (const { userId } of members.filter(({ isManaged }) => isManaged)) {
      const { code } = await services.commands.runCommand('createPairingCode', { groupId, userId });
      await addAccount(auth => auth.signInWithPairingCode(code));
      await switchAccount(userId);
    }
  }
}
