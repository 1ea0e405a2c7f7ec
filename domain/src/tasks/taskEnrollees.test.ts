import fc from 'fast-check';
import { buildTask } from '../../../tests/support/buildTask';
import { getRemainingCapacity, listEnrolleeIds } from './task';
import { getEnrolleeState, moveEnrollee } from './taskEnrollees';

const SEED = 20270108;

const transitionsArbitrary = fc.array(
  fc.tuple(
    fc.constantFrom('a', 'b', 'c'),
    fc.constantFrom('enrolled', 'submitted', 'approved', 'missed', 'withdrawn'),
  ),
);

function applyTransitions(transitions) {
  return transitions.reduce(
    (task, [userId, state]) => moveEnrollee(task, { userId, state }),
    buildTask(),
  );
}

it('counts enrolled, submitted, approved and missed members toward the capacity', () => {
  const task = buildTask({
    maxEnrollees: 6,
    enrolledUserIds: ['a'],
    submittedUserIds: ['b'],
    approvedUserIds: ['c'],
    missedUserIds: ['d'],
  });

  expect(getRemainingCapacity(task)).toBe(2);
});

it('lists each enrollee once, under their latest state', () => {
  fc.assert(
    fc.property(transitionsArbitrary, transitions => {
      const task = applyTransitions(transitions);

      const states = listEnrolleeIds(task).map(userId => [userId, getEnrolleeState(task, userId)]);
      const expectedStates = [...new Map(transitions)].filter(([, state]) => state !== 'withdrawn');
      expect(states.sort()).toEqual(expectedStates.sort());
    }),
    { seed: SEED },
  );
});

it('sets hasSubmissions exactly while a submission is pending', () => {
  fc.assert(
    fc.property(transitionsArbitrary, transitions => {
      const latestStates = [...new Map(transitions).values()];

      expect(applyTransitions(transitions).hasSubmissions).toBe(latestStates.includes('submitted'));
    }),
    { seed: SEED },
  );
});
