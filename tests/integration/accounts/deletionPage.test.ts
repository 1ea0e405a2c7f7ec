import { FUNCTIONS_EMULATOR_URL } from '../../../dev/emulatorConfig';
import { findLatestSignInEmail } from '../../../dev/mail/signInEmailLog';
import { createScenarios } from '../../support/scenarios';
import { createEmailAddress } from './accountFixtures';
import { backend, requestCode } from './authServiceFixtures';

const { createTestGroup, getDocument } = createScenarios(backend);

async function submitForm(fields) {
  const response = await fetch(`${FUNCTIONS_EMULATOR_URL}/serveDeletionPage`, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  return response.text();
}

async function createLoginWithCode({ uid, purpose = 'deleteAccount' } = {}) {
  const { email } = await backend.auth.createUser({ uid, email: createEmailAddress() });
  return { email, code: await requestCode(email, { purpose }) };
}

async function hasLogin({ email }) {
  return (await backend.auth.getUsers([{ email }])).users.length > 0;
}

it('deletes an account with the code that it has emailed', async () => {
  const { email } = await backend.auth.createUser({ email: createEmailAddress() });
  await submitForm({ email });

  const html = await submitForm({ email, code: findLatestSignInEmail(email).code });

  expect(html).toContain('Your account has been deleted');
  expect(await hasLogin({ email })).toBe(false);
});

it('answers a repeated submission by saying that the account is deleted', async () => {
  const fields = await createLoginWithCode();
  await submitForm(fields);

  expect(await submitForm(fields)).toContain('your account has already been deleted');
});

it("rejects another address's code", async () => {
  const { email } = await createLoginWithCode();
  const { code } = await createLoginWithCode();

  await submitForm({ email, code });

  expect(await hasLogin({ email })).toBe(true);
});

it('rejects a sign-in code', async () => {
  const fields = await createLoginWithCode({ purpose: 'signIn' });

  expect(await submitForm(fields)).toContain("We don't recognize that code");
});

it('escapes the typed address', async () => {
  expect(await submitForm({ email: '"><b>' })).toContain('value="&#34;&#62;&#60;b&#62;"');
});

describe('for the creator of a group', () => {
  let group, fields;

  beforeEach(async () => {
    group = await createTestGroup({ name: 'Flat 4' });
    fields = await createLoginWithCode({ uid: group.creatorId });
  });

  it('asks before deleting the group', async () => {
    expect(await submitForm(fields)).toContain('Also delete “Flat 4”');
    expect(await hasLogin(fields)).toBe(true);
  });

  it('deletes the group and the account with the same code after consent', async () => {
    await submitForm(fields);

    await submitForm({ ...fields, shouldDeleteGroups: 'on' });

    expect(await getDocument('groups', group.groupId)).toBeUndefined();
    expect(await hasLogin(fields)).toBe(false);
  });
});
