import { getClientAddress } from './getClientAddress';

const socket = { remoteAddress: '192.0.2.1' };

it.each(['203.0.113.7', '198.51.100.1, 203.0.113.7'])(
  'returns the last entry of X-Forwarded-For: %s',
  header => {
    expect(getClientAddress({ headers: { 'x-forwarded-for': header }, socket })).toBe(
      '203.0.113.7',
    );
  },
);

it("returns the socket's address for a request without the header", () => {
  expect(getClientAddress({ headers: {}, socket })).toBe('192.0.2.1');
});
