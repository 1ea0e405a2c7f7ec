import { HOUR_MS, MINUTE_MS } from '@tallystar/domain';
import { executeCommand } from '../../../functions/src/commands/executeCommand';
import { resolveCommand } from '../../../functions/src/commands/resolveCommand';
import { addMember, backend, createTestGroup, getStarBalance } from '../support/testBackend';

const REQUEST_ID = 'request1';

let group;
let memberId;

const buildCaller = userId => ({ userId, authenticatedAt: Date.now() });
const resolveRequest = (userId = group.creatorId) =>
  resolveCommand(backend, buildCaller(userId), { requestId: REQUEST_ID }, Date.now());

function giveFiveStars({ now = Date.now(), deadline = now + MINUTE_MS } = {}) {
  const input = { groupId: group.groupId, userId: memberId, delta: 5, note: 'Bonus' };
  const request = { name: 'adjustBalance', requestId: REQUEST_ID, input, deadline };
  return executeCommand(backend, buildCaller(group.creatorId), request, now);
}

beforeEach(async () => {
  group = await createTestGroup();
  memberId = await addMember(group);
});

it.each([0, HOUR_MS])(
  'rejects a deadline %d ms ahead, and names the server time',
  async offsetMs => {
    const now = Date.now();

    await expect(giveFiveStars({ now, deadline: now + offsetMs })).rejects.toMatchObject({
      code: 'COMMAND_EXPIRED',
      details: { serverTime: now },
    });
    expect(await getStarBalance(group, memberId)).toBe(0);
  },
);

describe('resolveCommand', () => {
  it('finds an executed command', async () => {
    await giveFiveStars();

    expect(await resolveRequest()).toEqual({ isExecuted: true, result: null });
  });

  it("does not find another user's command", async () => {
    await giveFiveStars();

    expect(await resolveRequest(memberId)).toEqual({ isExecuted: false });
  });

  it('repeats that a command was not executed', async () => {
    await resolveRequest();

    expect(await resolveRequest()).toEqual({ isExecuted: false });
  });

  it('keeps a late request from running before its deadline', async () => {
    await resolveRequest();

    await expect(giveFiveStars()).rejects.toMatchObject({ code: 'COMMAND_EXPIRED' });
  });

  it('agrees with the balance when it races the command', async () => {
    const [resolution] = await Promise.allSettled([resolveRequest(), giveFiveStars()]);

    expect(await getStarBalance(group, memberId)).toBe(resolution.value.isExecuted ? 5 : 0);
  });
});
