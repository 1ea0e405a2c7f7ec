import { DomainError } from '@tallystar/domain';
import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { useQuery } from '../../../hooks/data/useQuery';
import { LoadFallback } from '../LoadFallback/LoadFallback';
import { Screen } from './Screen';

const QUERY = { collection: 'tasks', groupId: 'group-1' };
const STALE_DATA_TEXT = /May be out of date/;

let services;

function ListScreen() {
  const query = useQuery(QUERY);
  return (
    <Screen>
      <LoadFallback state={query}>
        <Text>{query.documents[0]?.title}</Text>
      </LoadFallback>
    </Screen>
  );
}

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));
const setOnline = isOnline => act(async () => services.connectivity.setOnline(isOnline));
const emitResult = () =>
  act(async () => services.database.setQueryResult(QUERY, [{ id: 'task-1', title: 'Dishes' }]));

function getListenerCallbacks() {
  const [, , onError, onDisconnect] = services.database.listenToQuery.mock.lastCall;
  return { onError, onDisconnect };
}

beforeEach(async () => {
  ({ services } = await renderScreen(ListScreen));
});

it.each([
  ['blocks', 499, 1],
  ['accepts', 500, 0],
])(
  '%s taps %i ms after a banner has moved the content',
  async (_, elapsedMs, expectedGuardCount) => {
    await setOnline(false);

    await advanceTime(elapsedMs);

    expect(screen.queryAllByTestId('tap-guard')).toHaveLength(expectedGuardCount);
  },
);

describe('an uncached list on an unreachable server', () => {
  it('replaces its skeleton with an error after 10 s', async () => {
    await advanceTime(10_000);

    expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();
  });

  it('reconnects on Try again', async () => {
    await advanceTime(10_000);

    await pressControl('Try again');

    expect(services.database.reconnectListeners).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('shows the error again when the retry gets no answer', async () => {
    await advanceTime(10_000);
    await pressControl('Try again');

    await advanceTime(10_000);

    expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();
  });

  it('shows a late result without a retry', async () => {
    await advanceTime(10_000);

    await emitResult();

    expect(screen.getByText('Dishes')).toBeOnTheScreen();
    expect(screen.queryByText(STALE_DATA_TEXT)).toBeNull();
  });
});

describe('a loaded list', () => {
  beforeEach(() => emitResult());

  it('has no banner while its listener is connected', async () => {
    await advanceTime(60_000);

    expect(screen.queryByText(STALE_DATA_TEXT)).toBeNull();
  });

  it('stays under a banner 10 s after its listener disconnects', async () => {
    getListenerCallbacks().onDisconnect();

    await advanceTime(10_000);

    expect(screen.getByText(STALE_DATA_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('Dishes')).toBeOnTheScreen();
  });

  it.each([
    ['a banner', 'UNREACHABLE', 1],
    ['no banner', 'FORBIDDEN', 0],
  ])('has %s after a listener error with %s', (_, code, expectedCount) => {
    act(() => getListenerCallbacks().onError(new DomainError(code, 'stubbed failure')));

    expect(screen.queryAllByText(STALE_DATA_TEXT)).toHaveLength(expectedCount);
  });
});

describe('when the connection returns', () => {
  beforeEach(async () => {
    await setOnline(false);
    await advanceTime(60_000);
    await setOnline(true);
  });

  it("ends Firestore's backoff", () => {
    expect(services.database.reconnectListeners).toHaveBeenCalledTimes(1);
  });

  it('gives the server a new timeout', () => {
    expect(screen.queryByText(STALE_DATA_TEXT)).toBeNull();
  });
});
