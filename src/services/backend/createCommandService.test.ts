import { httpsCallable } from 'firebase/functions';
import { createCommandService } from './createCommandService';

jest.mock('firebase/functions', () => ({ httpsCallable: jest.fn() }));

const { runCommand } = createCommandService({});
let callable;

beforeEach(() => {
  callable = jest.fn().mockResolvedValue({ data: null });
  httpsCallable.mockReturnValue(callable);
});

it('throws the code and details of an error', async () => {
  callable.mockRejectedValue({ details: { code: 'EXCEEDS_REMAINING_COST', remainingCost: 10 } });

  await expect(runCommand('contributeStars', {})).rejects.toMatchObject({
    code: 'EXCEEDS_REMAINING_COST',
    details: { remainingCost: 10 },
  });
});

it('treats an error without a code as UNREACHABLE', async () => {
  callable.mockRejectedValue({ code: 'functions/internal' });

  await expect(runCommand('contributeStars', {}, 'request-1')).rejects.toMatchObject({
    code: 'UNREACHABLE',
  });
});

describe('without a requestId', () => {
  it('repeats the same request after a lost reply', async () => {
    callable.mockRejectedValueOnce({ code: 'functions/internal' });

    await Promise.all([
      runCommand('reserveCalendarExport', {}),
      jest.advanceTimersByTimeAsync(1000),
    ]);

    const [firstCall] = callable.mock.calls;
    expect(callable.mock.calls).toEqual([firstCall, firstCall]);
  });

  it('rejects with UNREACHABLE after three attempts', async () => {
    callable.mockRejectedValue({ code: 'functions/internal' });

    const errorCode = runCommand('reserveCalendarExport', {}).catch(error => error.code);
    await jest.advanceTimersByTimeAsync(15_000);

    expect([await errorCode, callable.mock.calls.length]).toEqual(['UNREACHABLE', 3]);
  });
});

it('times out after 15 s', async () => {
  callable.mockReturnValue(new Promise(() => {}));

  const request = runCommand('contributeStars', {});
  jest.advanceTimersByTime(15_000);

  await expect(request).rejects.toMatchObject({ code: 'TIMEOUT' });
});

it.each([-3_600_000, 3_600_000])(
  'repeats a request with the deadline on a server clock that is %d ms ahead',
  async clockOffsetMs => {
    const serverTime = Date.now() + clockOffsetMs;
    callable.mockRejectedValueOnce({ details: { code: 'COMMAND_EXPIRED', serverTime } });

    await createCommandService({}).runCommand('redeemReward', {}, 'request-1', Date.now() + 5000);

    expect(callable.mock.lastCall[0]).toMatchObject({
      requestId: 'request-1',
      deadline: serverTime + 5000,
    });
  },
);

it('sends null fields and omits undefined ones', async () => {
  await runCommand('editReward', { stock: null, expiresAt: undefined }, 'request-1');

  expect(callable.mock.calls[0][0].input).toStrictEqual({ stock: null });
});
