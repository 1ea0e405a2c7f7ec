import { randomInt } from 'node:crypto';
import { CODE_ALPHABET } from '@tallystar/domain';

export function generateRandomCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}
