import { DAY_MS, DomainError, getEnrolleeState } from '@tallystar/domain';
import { buildTask } from '../../../tests/support/buildTask';
import { listSentCommands, rejectNextCommand } from '../../../tests/support/commandStubs';
import { createTestServices } from '../../../tests/support/testServices';
import { openTestSession } from '../../../tests/support/testSession';
import { buildProofPhotoWrite, buildTickWrite } from '../../../tests/support/writeContents';
import { subscribeToQuery } from '../queryCache/querySubscriptions';
import { discardEntry } from './discardEntry';
import { enqueueEnrollmentCommand } from './enqueueEnrollmentCommand';
import { enqueueEntry } from './enqueueEntry';
import { applyOverlayCommands, selectOverlayCommands } from './enrollmentOverlay';
import { selectOutboxEntries, selectUndismissedResults } from './outboxSelectors';
import { retryEntry } from './retryEntry';

const TASK = buildTask({ id: 'task-1', groupId: 'group-1' });
const TASKS_QUERY = { collection: 'tasks', groupId: 'group-1' };

let services;
let session;

const enqueueCommand = name => session.store.dispatch(enqueueEnrollmentCommand(name, TASK));
const listEntries = () => selectOutboxEntries(session.store.getState());
const listSentNames = () => listSentCommands(services).map(([name]) => name);

function getShownState() {
  const commands = selectOverlayCommands(session.store.getState());
  return getEnrolleeState(applyOverlayCommands(TASK, 'user-1', commands), 'user-1');
}

async function restoreConnection() {
  services.connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
}

async function enqueueFinishedWork() {
  await enqueueCommand('enrollInTask');
  await session.store.dispatch(enqueueEntry(buildProofPhotoWrite('key-1')));
  await session.store.dispatch(enqueueEntry(buildTickWrite(true)));
  await enqueueCommand('submitEnrollment');
}

beforeEach(async () => {
  services = createTestServices();
  services.database.setQueryResult(TASKS_QUERY, [TASK]);
  services.connectivity.setOnline(false);
  session = await openTestSession(services);
  session.store.dispatch(subscribeToQuery(TASKS_QUERY));
});

it('shows a completion before it is stored', () => {
  enqueueCommand('completeTask');

  expect(getShownState()).toBe('submitted');
});

it('queues one completion for a double tap', async () => {
  await Promise.all([enqueueCommand('completeTask'), enqueueCommand('completeTask')]);

  expect(listEntries()).toHaveLength(1);
});

it('sends a completion once after a restart and a week offline', async () => {
  await enqueueCommand('completeTask');
  session.close();
  jest.setSystemTime(Date.now() + 7 * DAY_MS);
  await openTestSession(services);

  await restoreConnection();

  expect(listSentNames()).toEqual(['completeTask']);
});

it.each([
  ['completeTask', 'retractSubmission'],
  ['enrollInTask', 'withdrawEnrollment'],
])('discards an unsent %s on %s', async (name, inverseName) => {
  await enqueueCommand(name);

  await enqueueCommand(inverseName);

  expect(listEntries()).toEqual([]);
});

it('sends the retraction of a completion whose outcome is unknown', async () => {
  await enqueueCommand('completeTask');
  rejectNextCommand(services, 'TIMEOUT');
  await restoreConnection();

  await enqueueCommand('retractSubmission');
  await jest.advanceTimersByTimeAsync(1000);

  expect(listSentNames()).toEqual(['completeTask', 'completeTask', 'retractSubmission']);
});

it('holds a submission until its photo is uploaded', async () => {
  services.mediaStore.upload.mockReturnValue(new Promise(() => {}));
  await enqueueFinishedWork();

  await restoreConnection();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listSentNames()).toEqual(['enrollInTask']);
});

it('fails the submission, and not the tick, that follows a rejected photo', async () => {
  services.mediaStore.upload.mockRejectedValue(new DomainError('PHOTO_INVALID', 'not a JPEG'));
  await enqueueFinishedWork();

  await restoreConnection();

  expect(listEntries().map(({ status }) => status)).toEqual(['sent', 'failed', 'sent', 'failed']);
});

it('keeps the overlay between the reply and the listener', async () => {
  await enqueueFinishedWork();

  await restoreConnection();

  expect(getShownState()).toBe('submitted');
});

it('ends the overlay when the listener delivers the last state', async () => {
  await enqueueFinishedWork();
  await restoreConnection();

  services.database.setQueryResult(TASKS_QUERY, [{ ...TASK, submittedUserIds: ['user-1'] }]);

  expect(selectOverlayCommands(session.store.getState())).toEqual([]);
});

describe('finished work whose enrollment fails with TASK_FULL', () => {
  beforeEach(async () => {
    await enqueueFinishedWork();
    rejectNextCommand(services, 'TASK_FULL');
    await restoreConnection();
  });

  it('loses its optimistic state', () => {
    expect(getShownState()).toBeNull();
  });

  it('fails as a whole', () => {
    expect(listEntries().map(({ error }) => error.code)).toEqual(Array(4).fill('TASK_FULL'));
  });

  it('has one result', () => {
    expect(selectUndismissedResults(session.store.getState())).toEqual([listEntries()[0]]);
  });

  it('keeps its photo until it is dismissed', async () => {
    expect(services.photoPicker.deleteFile).not.toHaveBeenCalled();

    await session.store.dispatch(discardEntry(listEntries()[0].id));

    expect(services.photoPicker.deleteFile).toHaveBeenCalledWith('photo.jpg');
  });

  it('is retried as a whole', async () => {
    await session.store.dispatch(retryEntry(listEntries()[0].id));
    await jest.advanceTimersByTimeAsync(0);

    expect(listEntries().map(({ status }) => status)).toEqual(Array(4).fill('sent'));
  });
});
