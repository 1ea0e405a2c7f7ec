import { DomainError } from '@tallystar/domain';
import {
  SEND_LIMIT_PER_CLIENT,
  sendMagicLink,
} from '../../../functions/src/magicLinks/sendMagicLink';
import { countAttempt } from '../../../functions/src/rateLimits/rateLimits';
import { auth, backend, collectOutcomes, database } from '../support/testBackend';
import { createEmailAddress, createMagicLinkFixtures } from './accountFixtures';

const { requestCode } = createMagicLinkFixtures(backend);
const mailError = new DomainError('MAIL_UNAVAILABLE', 'stubbed failure');
const failingBackend = { ...backend, mailer: { sendCodeEmail: () => Promise.reject(mailError) } };

it('does not store the code', async () => {
  const email = createEmailAddress();

  const code = await requestCode(email);

  const { docs } = await database.firestore
    .collection('magicLinks')
    .where('email', '==', email)
    .get();
  expect(docs).toHaveLength(1);
  expect(JSON.stringify([docs[0].id, docs[0].data()])).not.toContain(code);
});

it.each([true, false])('sends an email and an empty reply when hasAccount=%s', async hasAccount => {
  const email = createEmailAddress();
  if (hasAccount) {
    await auth.createUser({ email });
  }

  const reply = await sendMagicLink(backend, { email }, '203.0.113.1', Date.now());

  expect(reply).toBeUndefined();
  expect(backend.mailer.sentEmails.at(-1).email).toBe(email);
});

it('creates no account before the code is verified', async () => {
  const email = createEmailAddress();

  await requestCode(email);

  await expect(auth.getUserByEmail(email)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

it('rejects a malformed email', async () => {
  await expect(requestCode('sam@')).rejects.toMatchObject({
    code: 'INVALID_INPUT',
    details: { field: 'email' },
  });
});

it('rejects a sixth email to one address, in any spelling', async () => {
  const email = createEmailAddress();
  const now = Date.now();
  for (let index = 0; index < 5; index += 1) {
    await requestCode(email, { now });
  }

  await expect(requestCode(email.toUpperCase(), { now })).rejects.toMatchObject({
    code: 'RATE_LIMITED',
    details: { retryAfterMinutes: 15 },
  });
  expect(backend.mailer.sentEmails.filter(sent => sent.email === email)).toHaveLength(5);
});

it('rejects the 61st email in an hour from one client', async () => {
  const clientAddress = '203.0.113.2';
  const { id } = await countAttempt(
    { database, now: Date.now() },
    SEND_LIMIT_PER_CLIENT,
    clientAddress,
  );
  await database.firestore.doc(`rateLimits/${id}`).update({ attemptCount: 59 });
  await requestCode(createEmailAddress(), { clientAddress });

  await expect(requestCode(createEmailAddress(), { clientAddress })).rejects.toMatchObject({
    code: 'RATE_LIMITED',
  });
});

it('does not count a mail server failure toward the limit', async () => {
  const email = createEmailAddress();
  for (let index = 0; index < 5; index += 1) {
    await expect(sendMagicLink(failingBackend, { email }, '203.0.113.3', Date.now())).rejects.toBe(
      mailError,
    );
  }

  await requestCode(email);

  expect(backend.mailer.sentEmails.at(-1).email).toBe(email);
});

it('sends the email when a request is repeated after a mail server failure', async () => {
  const input = { email: createEmailAddress(), requestId: 'request1' };
  await collectOutcomes([sendMagicLink(failingBackend, input, '203.0.113.4', Date.now())]);

  await sendMagicLink(backend, input, '203.0.113.4', Date.now());

  expect(backend.mailer.sentEmails.at(-1).email).toBe(input.email);
});

it('sends the email when a request is repeated during a send that then fails', async () => {
  const input = { email: createEmailAddress(), requestId: 'request1' };
  const mailer = {
    async sendCodeEmail() {
      await sendMagicLink(backend, input, '203.0.113.5', Date.now());
      throw mailError;
    },
  };

  await collectOutcomes([sendMagicLink({ ...backend, mailer }, input, '203.0.113.5', Date.now())]);

  expect(backend.mailer.sentEmails.filter(sent => sent.email === input.email)).toHaveLength(1);
});

it('does not count the repetitions of a request toward the limit', async () => {
  const email = createEmailAddress();
  for (let index = 0; index < 5; index += 1) {
    await requestCode(email, { requestId: 'request1' });
  }

  await requestCode(email, { requestId: 'request2' });

  expect(backend.mailer.sentEmails.filter(sent => sent.email === email)).toHaveLength(2);
});
