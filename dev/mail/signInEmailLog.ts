import { appendFileSync, existsSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

interface SignInEmail {
  recipient: string;
  /** An account deletion email has no link. */
  link: string | undefined;
  code: string;
}

const LOG_PATH = path.resolve('build/sign-in-emails.jsonl');

export function appendSignInEmail(email: SignInEmail): void {
  mkdirSync(path.dirname(LOG_PATH), { recursive: true });
  appendFileSync(LOG_PATH, `${JSON.stringify(email)}\n`);
}

/** For end-to-end tests. An email is in the log before `sendMagicLink` replies. */
export function findLatestSignInEmail(recipient: string): SignInEmail | undefined {
  const lines = existsSync(LOG_PATH) ? readFileSync(LOG_PATH, 'utf8').split('\n').slice(0, -1) : [];
  return lines
    .map((line): SignInEmail => JSON.parse(line))
    .findLast(email => email.recipient === recipient);
}
