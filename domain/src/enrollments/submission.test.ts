import { buildTask } from '../../../tests/support/buildTask';
import { TASK_PHOTO_SUBTASK_ID } from './enrollment';
import { buildSubmission, countTickedSubtasks, getMissingRequirements } from './submission';

const subtasks = [
  { id: 'wipe', title: 'Wipe the counters', photoRequired: false, position: 0 },
  { id: 'mop', title: 'Mop the floor', photoRequired: true, position: 1 },
];

const buildEntry = (subtaskId, photoKey = null) => ({ subtaskId, done: true, photoKey });

describe('getMissingRequirements', () => {
  it('lists every requirement when there is no progress', () => {
    expect(getMissingRequirements(buildTask({ subtasks, photoRequired: true }), [])).toEqual({
      untickedCount: 2,
      missingPhotoSubtaskIds: ['mop', TASK_PHOTO_SUBTASK_ID],
    });
  });

  it('still requires the photo of a ticked subtask', () => {
    const progress = [buildEntry('wipe'), buildEntry('mop')];

    expect(getMissingRequirements(buildTask({ subtasks }), progress)).toEqual({
      untickedCount: 0,
      missingPhotoSubtaskIds: ['mop'],
    });
  });

  it('still requires the tick of a subtask with a photo', () => {
    const progress = [buildEntry('wipe'), { subtaskId: 'mop', done: false, photoKey: 'key' }];

    expect(getMissingRequirements(buildTask({ subtasks }), progress)).toEqual({
      untickedCount: 1,
      missingPhotoSubtaskIds: [],
    });
  });

  it('does not count a subtask photo as the task-level photo', () => {
    const task = buildTask({ subtasks, photoRequired: true });

    const { missingPhotoSubtaskIds } = getMissingRequirements(task, [buildEntry('mop', 'key')]);

    expect(missingPhotoSubtaskIds).toEqual([TASK_PHOTO_SUBTASK_ID]);
  });

  it('does not count the tick of a removed subtask', () => {
    const progress = [buildEntry('wipe'), buildEntry('removed')];

    expect(getMissingRequirements(buildTask({ subtasks }), progress).untickedCount).toBe(1);
  });
});

describe('countTickedSubtasks', () => {
  it('counts neither a removed subtask nor the task-level photo', () => {
    const progress = ['wipe', 'removed', TASK_PHOTO_SUBTASK_ID].map(id => buildEntry(id));

    expect(countTickedSubtasks(buildTask({ subtasks }), progress)).toBe(1);
  });
});

describe('buildSubmission', () => {
  it('copies the subtask titles', () => {
    expect(buildSubmission(buildTask({ subtasks }), [], 0).subtasks).toEqual([
      { id: 'wipe', title: 'Wipe the counters' },
      { id: 'mop', title: 'Mop the floor' },
    ]);
  });

  it('labels photos in subtask order, with the task-level photo last', () => {
    const progress = [
      buildEntry(TASK_PHOTO_SUBTASK_ID, 'taskKey'),
      buildEntry('mop', 'mopKey'),
      buildEntry('wipe', 'wipeKey'),
    ];

    expect(buildSubmission(buildTask({ subtasks }), progress, 0).photos).toEqual([
      { storageKey: 'wipeKey', subtaskId: 'wipe', subtaskTitle: 'Wipe the counters' },
      { storageKey: 'mopKey', subtaskId: 'mop', subtaskTitle: 'Mop the floor' },
      { storageKey: 'taskKey', subtaskId: null, subtaskTitle: null },
    ]);
  });

  it('omits the photo of a removed subtask', () => {
    expect(buildSubmission(buildTask(), [buildEntry('removed', 'key')], 0).photos).toEqual([]);
  });
});
