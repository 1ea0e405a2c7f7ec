import { buildReadMarksQuery } from '../../src/queries/chatQueries';
import {
  buildLastUpdatedSeriesQuery,
  buildLastUpdatedTaskQuery,
} from '../../src/queries/reminderQueries';
import { observeAppState } from '../../src/redux/background/observeAppState';
import { refreshSession } from '../../src/redux/background/refreshSession';
import { deviceAccountChanged } from '../../src/redux/reminders/reminderStatusSlice';
import { setAppState } from './appState';
import { buildMembership } from './buildMembership';
import {
  ASSIGNED_TASK,
  createReminderServices,
  openReminderSession,
  setTasks,
} from './reminderFixtures';
import { openTestSession } from './testSession';

const RUN_LIMIT_MS = 20_000;

/** Counts billed reads, and evaluates the `>` filter of a query for activity or messages. */
function simulateServer({ listenToQuery }) {
  const server = {
    documents: { notifications: [], messages: [] },
    readCount: 0,
    isQueryHanging: () => false,
  };
  const listenToStub = listenToQuery.getMockImplementation();
  listenToQuery.mockImplementation((query, onResult) => {
    function reportResult(documents) {
      server.readCount += Math.max(1, documents.length);
      onResult(documents);
    }
    if (server.isQueryHanging(query)) {
      return jest.fn();
    }
    const documents = server.documents[query.collection];
    if (!documents) {
      return listenToStub(query, reportResult);
    }
    const startTime = query.where.find(([, operator]) => operator === '>')?.[2] ?? 0;
    reportResult(documents.filter(document => document[query.orderBy] > startTime));
    return jest.fn();
  });
  return server;
}

export function updateTask(services, task) {
  setTasks(services, [task]);
  services.database.setQueryResult(buildLastUpdatedTaskQuery('group-1'), [task]);
}

/** Services that answer each query of a background run, and the mutable state of their server. */
export function createRefreshFixture() {
  const services = createReminderServices();
  const { database } = services;
  updateTask(services, ASSIGNED_TASK);
  database.setQueryResult(buildLastUpdatedSeriesQuery('group-1'), []);
  database.setQueryResult(buildReadMarksQuery('group-1', 'user-1'), []);
  database.setDocument(
    'memberships',
    buildMembership({ userId: 'user-2', displayName: 'Leo', colorIndex: 1 }),
  );
  return { services, server: simulateServer(database) };
}

/** Opens the app, runs `runActions` and closes the app once its state is saved. */
export async function openAndCloseApp(services, runActions) {
  const { store, close } = await openReminderSession(services);
  await runActions?.(store);
  await jest.advanceTimersByTimeAsync(1000);
  close();
}

/** Resolves to whether the run ended within `RUN_LIMIT_MS`. */
export async function runRefresh(session) {
  const onEnd = jest.fn();
  refreshSession(session).then(onEnd, onEnd);
  await jest.advanceTimersByTimeAsync(RUN_LIMIT_MS);
  return onEnd.mock.calls.length > 0;
}

export async function runHeadlessRefresh(services, account = { accountCount: 1, isLocked: false }) {
  await setAppState('background');
  const session = await openTestSession(services);
  session.store.dispatch(deviceAccountChanged(account));
  session.store.dispatch(observeAppState());
  const hasEnded = await runRefresh(session);
  session.close();
  return hasEnded;
}
