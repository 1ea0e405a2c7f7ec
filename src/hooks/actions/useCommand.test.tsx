import { DomainError, MINUTE_MS } from '@tallystar/domain';
import { act, screen } from '@testing-library/react-native';
import {
  dropCommandReplies,
  listRequestIds,
  listSentCommands,
  rejectNextCommand,
} from '../../../tests/support/commandStubs';
import { renderScreen } from '../../../tests/support/renderScreen';
import { selectOutboxEntries } from '../../redux/outbox/outboxSelectors';
import { retryEntry } from '../../redux/outbox/retryEntry';
import { useAsyncAction } from './useAsyncAction';
import { useCommand } from './useCommand';
import { useCreateCommand } from './useCreateCommand';

let services;
let store;
let command;

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));
const countRequestIds = () => new Set(listRequestIds(services)).size;

async function renderCommand(useHook) {
  function CommandHost() {
    command = useHook();
    return null;
  }
  ({ services, store } = await renderScreen(CommandHost));
}

/** Runs the command until the request timeout. */
async function saveName(name) {
  let outcome;
  act(() => {
    outcome = command.run({ name });
  });
  await advanceTime(15_000);
  return outcome;
}

describe('useAsyncAction', () => {
  it.each([
    [new TypeError('undefined is not a function'), 1],
    [new DomainError('DEVICE_FAILURE', 'disk full'), 1],
    [new DomainError('TASK_FULL', 'remainingCapacity=0'), 0],
  ])('reports %s %d times', async (error, expectedCount) => {
    await renderCommand(() => useAsyncAction(() => Promise.reject(error)));

    await act(() => command.run());

    expect(services.errorReporter.reportError).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('the toast of a command without a reply for 15 s', () => {
  beforeEach(async () => {
    await renderCommand(() => useCommand('editGroup'));
    dropCommandReplies(services);
    await saveName('Home');
  });

  it('says that there is no answer yet', () => {
    expect(screen.getByText(/^No answer yet/)).toBeOnTheScreen();
  });

  it('closes when the reply arrives', async () => {
    services.commands.runCommand.mockResolvedValue(null);
    const [entry] = selectOutboxEntries(store.getState());

    await act(() => store.dispatch(retryEntry(entry.id)));
    await advanceTime(1000);

    expect(screen.queryByText(/^No answer yet/)).toBeNull();
  });
});

describe('useCommand', () => {
  beforeEach(() => renderCommand(() => useCommand('editGroup', { errorDisplay: 'inline' })));

  it('sends one request for two taps', async () => {
    await act(() => Promise.all([command.run({ name: 'Home' }), command.run({ name: 'Home' })]));

    expect(listSentCommands(services)).toHaveLength(1);
  });

  it('fails with OFFLINE instead of sending', async () => {
    act(() => services.connectivity.setOnline(false));

    expect(await saveName('Home')).toMatchObject({ error: { code: 'OFFLINE' } });
    expect(listSentCommands(services)).toEqual([]);
  });

  it('succeeds under the same requestId after a lost reply', async () => {
    rejectNextCommand(services, 'UNREACHABLE');

    expect(await saveName('Home')).toMatchObject({ isSuccess: true });
    expect(countRequestIds()).toBe(1);
  });

  it('fails with a rate limit that outlasts the deadline', async () => {
    rejectNextCommand(services, 'RATE_LIMITED', { retryAfterMinutes: 15 });

    expect(await saveName('Home')).toMatchObject({ error: { code: 'RATE_LIMITED' } });
  });

  describe('without a reply for 15 s', () => {
    beforeEach(async () => {
      dropCommandReplies(services);
      await saveName('Home');
      services.commands.runCommand.mockResolvedValue(null);
    });

    it('has the error OUTCOME_UNKNOWN until the outbox learns the outcome', async () => {
      expect(command.error.code).toBe('OUTCOME_UNKNOWN');

      await advanceTime(30_000);

      expect(command.error).toBeNull();
    });

    it.each([0, 30_000])('does not run twice for a second tap %d ms later', async delayMs => {
      await advanceTime(delayMs);

      expect(await saveName('Home')).toMatchObject({ isSuccess: true });
      expect(countRequestIds()).toBe(1);
    });

    it('sends a newer value after the unconfirmed one', async () => {
      await saveName('Flat');

      expect(listSentCommands(services).slice(-2)).toEqual([
        ['editGroup', { name: 'Home' }],
        ['editGroup', { name: 'Flat' }],
      ]);
    });
  });
});

describe('useCreateCommand after a save without a reply', () => {
  const RESULT = { groupId: 'group-1' };
  const buildEdit = (input, { groupId }) => ({ name: 'editGroup', input: { ...input, groupId } });

  beforeEach(async () => {
    await renderCommand(() => useCreateCommand('createGroup', buildEdit));
    dropCommandReplies(services);
    await saveName('Home');
  });

  it('says that the outcome is unknown', () => {
    expect(screen.getByText(/^No answer yet/)).toBeOnTheScreen();
  });

  it('starts no second creation while the first is unconfirmed', async () => {
    await saveName('Flat');

    expect(countRequestIds()).toBe(1);
  });

  it.each([0, 30_000])('edits the created document on a save %d ms later', async delayMs => {
    services.commands.runCommand.mockClear().mockResolvedValue(RESULT);
    await advanceTime(delayMs);

    expect(await saveName('Flat')).toEqual({ isSuccess: true, result: RESULT });
    expect(listSentCommands(services)).toEqual([
      ['createGroup', { name: 'Home' }],
      ['editGroup', { groupId: 'group-1', name: 'Flat' }],
    ]);
  });

  it('edits the document that a retry from the outbox has created', async () => {
    await advanceTime(3 * MINUTE_MS);
    services.commands.runCommand.mockClear().mockResolvedValue(RESULT);
    const [expiredEntry] = selectOutboxEntries(store.getState());
    await act(() => store.dispatch(retryEntry(expiredEntry.id)));

    await saveName('Flat');

    expect(listSentCommands(services).map(([name]) => name)).toEqual(['createGroup', 'editGroup']);
  });

  it('creates the document with the new value when the first save has failed', async () => {
    services.commands.runCommand.mockResolvedValue(RESULT);
    rejectNextCommand(services, 'INVALID_INPUT');

    await saveName('Flat');

    expect(listSentCommands(services).at(-1)).toEqual(['createGroup', { name: 'Flat' }]);
  });
});
