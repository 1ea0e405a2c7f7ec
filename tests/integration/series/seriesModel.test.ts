import fc from 'fast-check';
import { listDocuments } from '../support/testBackend';
import { deleteAllTasks } from '../tasks/taskFixtures';
import {
  createAssignedFixture,
  getCurrentTask,
  getTimeAt,
  runAsUser,
  runJobsAt,
} from './seriesFixtures';
import {
  createModel,
  expectCurrentTasks,
  expectHistory,
  expectNoDroppedDate,
  setPremium,
} from './seriesModel';
import { SERIES_OPERATIONS } from './seriesOperations';

const SEED = Number(process.env.MODEL_TEST_SEED ?? 1);
/** Fewer days than the default may not reach every operation. */
const DAY_COUNT = Number(process.env.MODEL_TEST_DAY_COUNT ?? 40);
const TIMEOUT_MS = DAY_COUNT * 5000;
const HISTORY_CHECK_INTERVAL_DAYS = 10;
const OPERATION_NAMES = Object.keys(SERIES_OPERATIONS);

const stepArbitrary = fc.record({
  name: fc.constantFrom(...OPERATION_NAMES),
  seriesIndex: fc.nat(3),
  index: fc.nat(),
  dayOffset: fc.integer({ min: -3, max: 3 }),
  dayCount: fc.integer({ min: 1, max: 3 }),
});

const dayArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 2 }),
  eveningRunCount: fc.integer({ min: 1, max: 2 }),
});

afterEach(deleteAllTasks);

async function runJobs(model, clockTime) {
  const now = getTimeAt(model.dayIndex, clockTime);
  if (now >= model.outageEndAt) {
    await runJobsAt(model, now);
    await expectCurrentTasks(model);
    expectNoDroppedDate(model);
  }
}

/** Returns the names of the operations that applied. */
async function runDay(model, { steps, eveningRunCount }) {
  const appliedNames = [];
  if (model.dayIndex === model.renewalDayIndex) {
    await setPremium(model, true);
  }
  await runJobs(model, '12:00');

  model.now = getTimeAt(model.dayIndex, '13:00');
  for (const step of steps) {
    const result = await SERIES_OPERATIONS[step.name](
      model,
      model.seriesModels[step.seriesIndex],
      step,
    );
    if (result !== false) {
      appliedNames.push(step.name);
      await expectCurrentTasks(model);
    }
  }

  for (let runIndex = 0; runIndex < eveningRunCount; runIndex += 1) {
    await runJobs(model, '19:00');
  }
  return appliedNames;
}

it(
  `keeps dates, turns, misses and statistics right through ${DAY_COUNT} random days`,
  async () => {
    const model = await createModel();
    const days = fc.sample(dayArbitrary, { seed: SEED, numRuns: DAY_COUNT, unbiased: true });
    const appliedNames = [];

    for (const [dayIndex, day] of days.entries()) {
      model.dayIndex = dayIndex;
      try {
        appliedNames.push(...(await runDay(model, day)));
        if (dayIndex % HISTORY_CHECK_INTERVAL_DAYS === 0) {
          await expectHistory(model);
        }
      } catch (cause) {
        throw new Error(`dayIndex=${dayIndex} failed with ${JSON.stringify(day)}`, { cause });
      }
    }

    const turnUserIds = model.seriesModels[0].rotation.turns.map(({ userId }) => userId);
    const turnCounts = model.stableIds.map(
      userId => turnUserIds.filter(id => id === userId).length,
    );
    expect(Math.max(...turnCounts) - Math.min(...turnCounts)).toBeLessThanOrEqual(1);
    // An idle run keeps the invariants trivially.
    expect(await expectHistory(model)).not.toEqual([]);
    expect(turnUserIds.length).toBeGreaterThan(DAY_COUNT / 3);
    expect(new Set(appliedNames)).toEqual(new Set(OPERATION_NAMES));
  },
  TIMEOUT_MS,
);

it(
  `has as many live tasks on day ${DAY_COUNT} as on day 30, with no submission decided`,
  async () => {
    const fixture = await createAssignedFixture('all', 2);
    const liveCounts = [];

    for (let dayIndex = 0; dayIndex <= DAY_COUNT; dayIndex += 1) {
      const { id: taskId } = await getCurrentTask(fixture);
      await runAsUser(fixture, fixture.userIds[0], 'completeTask', { taskId });
      await runJobsAt(fixture, getTimeAt(dayIndex));
      if (dayIndex === 30 || dayIndex === DAY_COUNT) {
        // The app's unpaged queries return only tasks that are open or have work in progress.
        const tasks = await listDocuments('tasks', { groupId: fixture.groupId });
        liveCounts.push(
          tasks.filter(task => task.status === 'open' || task.enrolledUserIds.length > 0).length,
        );
      }
    }

    expect(liveCounts).toEqual([2, 2]);
  },
  TIMEOUT_MS,
);
