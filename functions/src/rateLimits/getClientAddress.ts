import type { IncomingMessage } from 'node:http';

/**
 * Google's front end appends the client's IP address to X-Forwarded-For. Earlier entries, including
 * the one that Express reports as `request.ip`, are whatever the client sent.
 */
export function getClientAddress({ headers, socket }: IncomingMessage): string {
  const addresses = String(headers['x-forwarded-for'] ?? socket.remoteAddress);
  return addresses.slice(addresses.lastIndexOf(',') + 1).trim();
}
