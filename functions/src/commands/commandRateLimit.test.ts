import { limitCommandRate } from './commandRateLimit';

let sendRequest;

beforeEach(async () => {
  const handleRequest = limitCommandRate(async () => 'OK');
  sendRequest = (userId, now) => handleRequest({}, { userId }, {}, now);
  await Promise.all(Array.from({ length: 300 }, () => sendRequest('user-1', 0)));
});

it("rejects a user's 301st command of a minute", async () => {
  await expect(sendRequest('user-1', 59_999)).rejects.toMatchObject({
    code: 'RATE_LIMITED',
    details: { retryAfterMinutes: 1 },
  });
});

it("accepts another user's command", async () => {
  expect(await sendRequest('user-2', 0)).toBe('OK');
});

it('accepts the user again in the next minute', async () => {
  expect(await sendRequest('user-1', 60_000)).toBe('OK');
});
