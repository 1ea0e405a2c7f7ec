import { MAX_SUBTASKS } from '@tallystar/domain';
import { tickSubtask } from '../support/clientWrites';
import {
  createEnrolledFixture,
  editTask,
  getTask,
  listProgress,
  MOP_PHOTO_SUBTASK,
  submitWork,
  WIPE_SUBTASK,
} from './taskFixtures';

const REWORDED_SUBTASK = { ...WIPE_SUBTASK, title: 'Wipe the table' };

let fixture;

beforeEach(async () => {
  fixture = await createEnrolledFixture({ subtasks: [WIPE_SUBTASK] });
  await tickSubtask(fixture, 'wipe');
});

it('restores the tick of a removed subtask that is added back', async () => {
  await editTask(fixture, { subtasks: [] });

  await editTask(fixture, { subtasks: [WIPE_SUBTASK] });

  expect(await listProgress(fixture)).toMatchObject([{ subtaskId: 'wipe', done: true }]);
});

it('keeps the tick of a subtask that is removed and typed again', async () => {
  await editTask(fixture, { subtasks: [{ ...WIPE_SUBTASK, id: 'retyped' }] });

  expect(await submitWork(fixture)).toMatchObject({ submissionNumber: 1 });
});

it.each([
  [[], 1],
  [['wipe'], 0],
])(
  'with clearedSubtaskIds=%j, leaves a reworded subtask %i ticks',
  async (clearedSubtaskIds, expectedCount) => {
    await editTask(fixture, { subtasks: [REWORDED_SUBTASK], clearedSubtaskIds });

    expect(await listProgress(fixture)).toHaveLength(expectedCount);
  },
);

it('clears no tick of a pending submission', async () => {
  await submitWork(fixture);

  await editTask(fixture, { subtasks: [REWORDED_SUBTASK], clearedSubtaskIds: ['wipe'] });

  expect(await listProgress(fixture)).toHaveLength(1);
});

describe('after another admin has added a subtask', () => {
  beforeEach(() => editTask(fixture, { subtasks: [WIPE_SUBTASK, MOP_PHOTO_SUBTASK] }));

  it('keeps that subtask', async () => {
    await editTask(fixture, { baseSubtasks: [WIPE_SUBTASK], subtasks: [REWORDED_SUBTASK] });

    expect((await getTask(fixture)).subtasks).toEqual([
      { ...REWORDED_SUBTASK, position: 0 },
      { ...MOP_PHOTO_SUBTASK, position: 1 },
    ]);
  });

  it('rejects a merge of more than MAX_SUBTASKS', async () => {
    const subtasks = Array.from({ length: MAX_SUBTASKS }, (_, index) => ({
      ...WIPE_SUBTASK,
      id: `subtask${index}`,
    }));

    await expect(
      editTask(fixture, { baseSubtasks: [WIPE_SUBTASK], subtasks }),
    ).rejects.toMatchObject({ code: 'INVALID_INPUT', details: { field: 'subtasks' } });
  });
});
