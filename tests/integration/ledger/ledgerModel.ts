import { randomUUID } from 'node:crypto';
import { createPremiumGroup, runAs } from '../rewards/rewardFixtures';
import { expectInvariants } from './expectInvariants';

// The model restates the business rules. It imports none from the domain package, so that a wrong
// rule there shows as a difference.

const INITIAL_BALANCES = [60, 40, 20];

export async function createModel() {
  const { group, admin, members } = await createPremiumGroup({ starBalances: INITIAL_BALANCES });
  return {
    group,
    admin: { ...admin, balance: 0, isActive: true },
    now: Date.now(),
    members: members.map((member, index) => ({
      ...member,
      balance: INITIAL_BALANCES[index],
      isActive: true,
    })),
    tasks: [],
    rewards: [],
    redemptions: [],
    acceptedRequests: [],
  };
}

/**
 * Sends a command and returns the request with its result, or null if it was rejected. `violations`
 * maps each error code to whether its rule is violated. The server must accept the command if no
 * rule is, and otherwise reject it with one of the violated codes.
 */
export async function sendCommand(model, caller, name, input, violations = {}) {
  const violatedCodes = Object.keys(violations).filter(code => violations[code]);
  const requestId = randomUUID();
  const response = runAs(caller, name, input, { requestId, now: model.now });

  if (violatedCodes.length > 0) {
    const outcome = await response.then(
      () => 'OK',
      error => error.code,
    );
    expect(violatedCodes).toContain(outcome);
    return null;
  }
  const request = { caller, name, input, requestId, result: await response };
  model.acceptedRequests.push(request);
  return request;
}

export function sumPayments(payments) {
  return payments.reduce((sum, { stars }) => sum + stars, 0);
}

export function refundPayments(payments) {
  for (const { member, stars } of payments) {
    member.balance += stars;
  }
}

export function isPastExpiry(model, { state, expiresAt }) {
  return state === 'active' && expiresAt !== null && model.now >= expiresAt;
}

/** Every member has an enrollment in every task. One who never enrolled is withdrawn. */
export function listEnrollments(model, ...states) {
  return model.tasks
    .flatMap(task => task.enrollments)
    .filter(({ state }) => states.includes(state));
}

export function countEnrollees(task) {
  return task.enrollments.filter(({ state }) => state !== 'withdrawn').length;
}

export function closeFullyApprovedTasks(model) {
  for (const task of model.tasks) {
    const capacity = task.assignees.length > 0 ? countEnrollees(task) : task.maxEnrollees;
    const approvedCount = task.enrollments.filter(({ state }) => state === 'approved').length;
    if (task.isOpen && approvedCount > 0 && approvedCount === capacity) {
      Object.assign(task, { isOpen: false, isClosedByApproval: true });
    }
  }
}

function indexBy(items, keyField, getValue) {
  return Object.fromEntries(items.map(item => [item[keyField], getValue(item)]));
}

/** Asserts the invariants and that Firestore agrees with `model`. Returns the group's documents. */
export async function expectModelState(model) {
  const documents = await expectInvariants(model.group);

  expect(indexBy(documents.memberships, 'userId', ({ starBalance }) => starBalance)).toEqual(
    indexBy([model.admin, ...model.members], 'userId', ({ balance }) => balance),
  );
  expect(
    indexBy(documents.rewards, 'id', ({ state, cost, stock, contributedStars }) => [
      state,
      cost,
      stock,
      contributedStars,
    ]),
  ).toEqual(
    indexBy(model.rewards, 'id', ({ state, cost, stock, payments }) => [
      state,
      cost,
      stock,
      sumPayments(payments),
    ]),
  );
  expect(indexBy(documents.redemptions, 'id', ({ state, stars }) => [state, stars])).toEqual(
    indexBy(model.redemptions, 'id', ({ state, payments }) => [state, sumPayments(payments)]),
  );
  const activeEnrollments = documents.enrollments.filter(({ state }) => state !== 'withdrawn');
  expect(indexBy(activeEnrollments, 'id', ({ state }) => state)).toEqual(
    indexBy(
      listEnrollments(model, 'enrolled', 'submitted', 'approved', 'missed'),
      'id',
      ({ state }) => state,
    ),
  );
  return documents;
}
