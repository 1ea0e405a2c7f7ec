import { buildTask } from '../../../tests/support/buildTask';
import { isTaskMissed } from './task';

const NOW = 1000;

it.each([
  [{}, true],
  [{ missedUserIds: ['leo'] }, true],
  [{ missedUserIds: ['leo'], approvedUserIds: ['mia'] }, false],
  [{ enrolledUserIds: ['leo'] }, false],
  [{ submittedUserIds: ['leo'] }, false],
  [{ isSkipped: true }, false],
  [{ deadline: NOW + 1 }, false],
])('for a closed task with %j, isTaskMissed is %s', (fields, expected) => {
  expect(isTaskMissed(buildTask({ status: 'closed', deadline: NOW, ...fields }), NOW)).toBe(
    expected,
  );
});
