import { DAY_MS, HOUR_MS } from '@tallystar/domain';
import { advanceClockByDay, readClockOffset } from '../../../dev/clock/clockOffset';
import { addTask, createTestGroup, database, listDocuments } from '../support/testBackend';

const FIRST_DEADLINE = Math.ceil(Date.now() / HOUR_MS + 1) * HOUR_MS;

describe('advancing the clock twice past a daily routine', () => {
  let firstTaskId;

  beforeAll(async () => {
    const group = await createTestGroup();
    firstTaskId = await addTask(group, {
      deadline: FIRST_DEADLINE,
      recurrence: { frequency: 'daily', interval: 1, timeZone: 'UTC' },
      assignment: { mode: 'all', userIds: [group.creatorId] },
    });
    await advanceClockByDay(database);
    await advanceClockByDay(database);
  });

  it('stores an offset of two days', async () => {
    expect(await readClockOffset(database)).toBe(2 * DAY_MS);
  });

  it('creates the occurrence of each day', async () => {
    const deadlines = (await listDocuments('tasks', {})).map(({ deadline }) => deadline);

    expect(deadlines.sort()).toEqual([0, 1, 2].map(dayCount => FIRST_DEADLINE + dayCount * DAY_MS));
  });

  it("marks the first day's work as missed", async () => {
    expect(await listDocuments('enrollments', { taskId: firstTaskId })).toMatchObject([
      { state: 'missed' },
    ]);
  });
});
