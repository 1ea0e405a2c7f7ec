import { addDays, getDay, listEnrolleeIds } from '@tallystar/domain';
import { expectInvariants } from '../ledger/expectInvariants';
import { getDocument, listDocuments } from '../support/testBackend';
import { DAILY_RECURRENCE, insertOpenTasks } from '../tasks/taskFixtures';
import { createRotationModel, expectTurn, rewindSkippedTurns } from './rotationModel';
import { addSeries, createGroupFixture, getSeries, getTimeAt, runAsAdmin } from './seriesFixtures';

/** With these, only two of the four series fit in the free plan. */
const OTHER_OPEN_TASK_COUNT = 8;

export function setPremium(model, active) {
  model.isPremium = active;
  const purchaseToken = JSON.stringify({ active, expiresAt: getTimeAt(3650) });
  return runAsAdmin(model, 'syncEntitlement', { billingStore: 'appStore', purchaseToken });
}

/** The model is also a fixture. The members of `stableIds` are never removed, or absent alone. */
export async function createModel() {
  const fixture = await createGroupFixture(4);
  const stableIds = [fixture.creatorId, ...fixture.userIds.slice(0, 2)];
  const unstableIds = fixture.userIds.slice(2);
  await setPremium(fixture, true);
  await insertOpenTasks(fixture, OTHER_OPEN_TASK_COUNT);

  async function addModelSeries(assignment, fields = {}) {
    const { seriesId } = await addSeries(fixture, { assignment, ...fields });
    const rotation =
      assignment?.mode === 'rotation' ? createRotationModel(assignment.userIds) : null;
    return { seriesId, assignment, rotation };
  }

  const seriesModels = [
    await addModelSeries({ mode: 'rotation', userIds: stableIds }),
    await addModelSeries({ mode: 'rotation', userIds: [...unstableIds, fixture.creatorId] }),
    await addModelSeries(
      { mode: 'all', userIds: unstableIds },
      { isDueDayOnly: true, approvalRequired: false },
    ),
    await addModelSeries(null, {
      recurrence: { ...DAILY_RECURRENCE, frequency: 'weekly', weekdays: [1, 4] },
    }),
  ];
  return {
    ...fixture,
    stableIds,
    unstableIds,
    seriesModels,
    formerIds: [],
    absentDays: [],
    absenceStarts: new Map(),
    outageEndAt: 0,
  };
}

export function isUserAbsent({ absentDays }, userId, day) {
  return absentDays.some(entry => entry.day === day && [null, userId].includes(entry.userId));
}

/** Stores each series and its newest occurrence in its model, and checks who is enrolled. */
export async function expectCurrentTasks(model) {
  for (const seriesModel of model.seriesModels) {
    const series = await getSeries(seriesModel);
    const task = await getDocument('tasks', series.currentTaskId);
    Object.assign(seriesModel, { series, task });

    expect(
      task.enrolledUserIds.filter(
        userId => model.formerIds.includes(userId) || isUserAbsent(model, userId, task.dueDay),
      ),
    ).toEqual([]);
    if (task.assignment && task.status === 'open' && task.deadline > model.now) {
      expect(listEnrolleeIds(task)).not.toEqual([]);
    }
    if (seriesModel.rotation) {
      expectTurn(seriesModel.rotation, task, (userId, day) => isUserAbsent(model, userId, day));
      await rewindSkippedTurns(seriesModel.rotation);
    }
  }
}

/** After a job run, a running daily series has a future date unless someone is absent. */
export function expectNoDroppedDate({ seriesModels, absentDays, now }) {
  const today = getDay(now, 'UTC');
  if (absentDays.some(({ day }) => day === today || day === addDays(today, 1))) {
    return;
  }
  const stalledSeries = seriesModels.filter(
    ({ series }) =>
      series.status === 'running' &&
      series.recurrence.frequency === 'daily' &&
      series.currentScheduledAt <= now,
  );
  expect(stalledSeries).toEqual([]);
}

/** Checks the dates, misses, ledger and statistics of the whole run. Returns the misses. */
export async function expectHistory(model) {
  const tasks = await listDocuments('tasks', { groupId: model.groupId });
  const { enrollments } = await expectInvariants(model);

  const dateKeys = tasks
    .filter(task => task.recurrence)
    .map(task => `${task.seriesId} ${task.dueDay}`);
  expect(dateKeys).toEqual([...new Set(dateKeys)]);

  const misses = enrollments.filter(({ state }) => state === 'missed');
  for (const { taskId, userId, enrolledAt } of misses) {
    const task = tasks.find(({ id }) => id === taskId);
    expect(enrolledAt).toBeLessThan(task.deadline);
    expect(task.isSkipped).toBe(false);
    expect(isUserAbsent(model, userId, task.dueDay)).toBe(false);
  }
  return misses;
}
