import { randomUUID } from 'node:crypto';
import { formatCode, MINUTE_MS } from '@tallystar/domain';
import { createMagicLinkFixtures } from '../accounts/accountFixtures';
import { readAllDocuments } from '../groups/groupFixtures';
import {
  addMember,
  auth,
  backend,
  collectOutcomes,
  createTestGroup,
  runCommand,
} from '../support/testBackend';
import { createCode, createManagedGroup, getMembership, verifyCode } from './managedMemberFixtures';

let group;

function getTokenUserId({ customToken }) {
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url').toString()).uid;
}

beforeEach(async () => {
  group = await createManagedGroup();
});

afterEach(() => jest.restoreAllMocks());

describe('createPairingCode', () => {
  it('stores the code in no document', async () => {
    const code = await createCode(group);

    expect(JSON.stringify(await readAllDocuments())).not.toContain(code);
  });

  it('rejects an account that has an email', async () => {
    const userId = await addMember(group);

    await expect(createCode({ ...group, userId })).rejects.toMatchObject({ code: 'FORBIDDEN' });
  });

  it("rejects another group's managed member", async () => {
    const otherGroup = await createTestGroup();

    await expect(createCode({ ...otherGroup, userId: group.userId })).rejects.toMatchObject({
      code: 'NOT_FOUND',
    });
  });
});

describe('verifyPairingCode', () => {
  it("returns the member's token for a code in lower case with hyphens", async () => {
    const typedCode = formatCode(await createCode(group)).toLowerCase();

    expect(getTokenUserId(await verifyCode(typedCode))).toBe(group.userId);
  });

  it('counts each paired device', async () => {
    await verifyCode(await createCode(group));
    await verifyCode(await createCode(group));

    expect((await getMembership(group)).pairingTimes).toHaveLength(2);
  });

  it('accepts one of two simultaneous uses', async () => {
    const code = await createCode(group);

    const outcomes = await collectOutcomes([verifyCode(code), verifyCode(code)]);

    expect(outcomes.sort()).toEqual(['OK', 'PAIRING_CODE_USED']);
  });

  it.each([
    [15 * MINUTE_MS - 1, 'OK'],
    [15 * MINUTE_MS, 'PAIRING_CODE_EXPIRED'],
  ])('answers a code that is %i ms old with %s', async (ageMs, expectedOutcome) => {
    const now = Date.now();
    const code = await createCode(group, { now });

    expect(await collectOutcomes([verifyCode(code, { now: now + ageMs })])).toEqual([
      expectedOutcome,
    ]);
  });

  it('rejects a guessed code', async () => {
    await expect(verifyCode('ABCD2345EFGH')).rejects.toMatchObject({
      code: 'PAIRING_CODE_INVALID',
    });
  });

  it('rejects a valid code after 5 wrong pairing codes and 5 wrong sign-in codes', async () => {
    const options = { clientAddress: randomUUID() };
    const verifySignInCode = createMagicLinkFixtures(backend).verifyCode;
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await collectOutcomes([
        verifyCode('ABCD2345EFGH', options),
        verifySignInCode('ABCD2345EFGH6789', options),
      ]);
    }

    await expect(verifyCode(await createCode(group), options)).rejects.toMatchObject({
      code: 'RATE_LIMITED',
    });
  });

  it('rejects the code of an admin who has since been removed', async () => {
    const adminId = await addMember(group, { role: 'admin' });
    const code = await createCode({ ...group, creatorId: adminId });

    await runCommand(group.creatorId, 'removeMember', { groupId: group.groupId, userId: adminId });

    await expect(verifyCode(code)).rejects.toMatchObject({ code: 'PAIRING_CODE_EXPIRED' });
  });

  it('leaves the code usable when signing the token fails', async () => {
    const code = await createCode(group);
    jest.spyOn(auth, 'createCustomToken').mockRejectedValueOnce(new Error('signBlob failed'));
    await expect(verifyCode(code)).rejects.toThrow('signBlob failed');

    expect(getTokenUserId(await verifyCode(code))).toBe(group.userId);
  });
});
