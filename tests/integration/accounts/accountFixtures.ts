import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { sendMagicLink } from '../../../functions/src/magicLinks/sendMagicLink';
import { verifyMagicLink } from '../../../functions/src/magicLinks/verifyMagicLink';

export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

/** Firebase Auth records revocation and sign-in times in whole seconds. */
export function waitForNextSecond() {
  return setTimeout(1010 - (Date.now() % 1000));
}

/** Each call has its own `clientAddress` by default, so tests do not share a rate limit. */
export function createMagicLinkFixtures(backend) {
  async function requestCode(
    email,
    { clientAddress = randomUUID(), now = Date.now(), ...input } = {},
  ) {
    await sendMagicLink(backend, { email, ...input }, clientAddress, now);
    return backend.mailer.sentEmails.at(-1).code;
  }

  function verifyCode(code, { clientAddress = randomUUID(), now = Date.now(), ...input } = {}) {
    return verifyMagicLink(backend, { code, ...input }, clientAddress, now);
  }

  return { requestCode, verifyCode };
}
