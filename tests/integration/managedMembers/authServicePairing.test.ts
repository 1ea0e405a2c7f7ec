import { getMembershipId } from '@tallystar/domain';
import { createScenarios } from '../../support/scenarios';
import {
  backend,
  createClient,
  dropReplies,
  getReportedUser,
} from '../accounts/authServiceFixtures';

const { createTestGroup, addManagedMember, getDocument } = createScenarios(backend);

let groupId, creatorId, userId;

async function pairClient() {
  const { service } = createClient();
  const { code } = await backend.runCommand(creatorId, 'createPairingCode', { groupId, userId });
  await service.signInWithPairingCode(code);
  return service;
}

beforeEach(async () => {
  ({ groupId, creatorId } = await createTestGroup());
  userId = await addManagedMember({ groupId, creatorId });
});

it('signs in as the managed member, who has no email', async () => {
  expect(await getReportedUser(await pairClient())).toEqual({ id: userId, email: '' });
});

it('pairs one device when the reply is lost', async () => {
  dropReplies('verifyPairingCode');

  await pairClient();

  const { pairingTimes } = await getDocument('memberships', getMembershipId(groupId, userId));
  expect(pairingTimes).toHaveLength(1);
});

it('rejects a used code on a second device', async () => {
  const { code } = await backend.runCommand(creatorId, 'createPairingCode', { groupId, userId });
  await createClient().service.signInWithPairingCode(code);

  await expect(createClient().service.signInWithPairingCode(code)).rejects.toMatchObject({
    code: 'PAIRING_CODE_USED',
  });
});

it('removes only the device that signs out from the count', async () => {
  await pairClient();
  const service = await pairClient();
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await service.signOut();
  // A sign-out does not wait for a function's cold start.
  await Promise.all(fetchSpy.mock.results.map(({ value }) => value));

  const { pairingTimes } = await getDocument('memberships', getMembershipId(groupId, userId));
  expect(pairingTimes).toHaveLength(1);
});

it('signs out without a connection', async () => {
  const service = await pairClient();
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

  await service.signOut();

  expect(await getReportedUser(service)).toBeNull();
});
