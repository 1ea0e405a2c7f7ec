import fc from 'fast-check';
import { buildTask } from '../../../tests/support/buildTask';
import { getRemainingCapacity, listEnrolleeIds } from './task';
import { getEnrolleeState, moveEnrollees } from './taskEnrollees';

const SEED = 20270108;

const transitionsArbitrary = fc.array(
  fc.tuple(
    fc.constantFrom('a', 'b', 'c'),
    fc.constantFrom('enrolled', 'submitted', 'approved', 'withdrawn'),
  ),
);

function applyTransitions(transitions) {
  return transitions.reduce(
    (task, [userId, state]) => ({ ...task, ...moveEnrollees(task, [userId], state) }),
    buildTask(),
  );
}

it('counts enrolled, submitted and approved members toward the capacity', () => {
  const task = buildTask({
    maxEnrollees: 5,
    enrolledUserIds: ['a'],
    submittedUserIds: ['b'],
    approvedUserIds: ['c'],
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
