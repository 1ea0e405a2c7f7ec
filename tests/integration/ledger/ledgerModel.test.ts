import { HOUR_MS } from '@tallystar/domain';
import fc from 'fast-check';
import { runAs } from '../rewards/rewardFixtures';
import { APPROVAL_OPERATIONS } from './approvalOperations';
import { closeFullyApprovedTasks, createModel, expectModelState } from './ledgerModel';
import { MEMBER_OPERATIONS } from './memberOperations';
import { REWARD_OPERATIONS } from './rewardOperations';
import { TASK_OPERATIONS } from './taskOperations';

const SEED = 1;
const SEQUENCE_LENGTH = 50;
/** Rounded up to whole sequences. Fewer than the default may not reach every kind of row. */
const COMMAND_COUNT = Number(process.env.MODEL_TEST_COMMAND_COUNT ?? 400);
const TIMEOUT_PER_COMMAND_MS = 1000;
const MIN_ACCEPTED_RATIO = 0.6;

/**
 * An operation is chosen by `weight` among those whose `listTargets` is not empty. Its `run` sends
 * the real command, applies the expected effect to the model and returns whether it was accepted.
 */
const OPERATIONS = {
  ...REWARD_OPERATIONS,
  ...MEMBER_OPERATIONS,
  ...TASK_OPERATIONS,
  ...APPROVAL_OPERATIONS,
};

const rareBooleanArbitrary = fc.nat(5).map(value => value === 0);

const stepArbitrary = fc.record({
  operationIndex: fc.nat(),
  targetIndex: fc.nat(),
  memberIndex: fc.nat(2),
  includesEnded: rareBooleanArbitrary,
  hasOutdatedCost: rareBooleanArbitrary,
  isAssigned: fc.boolean(),
  approvalRequired: fc.boolean(),
  delta: fc.integer({ min: -40, max: 40 }).filter(delta => delta !== 0),
  stars: fc.integer({ min: 1, max: 20 }),
  taskStars: fc.integer({ min: 1, max: 60 }),
  cost: fc.integer({ min: 1, max: 40 }),
  stock: fc.option(fc.integer({ min: 1, max: 3 })),
  lifetimeHours: fc.option(fc.integer({ min: 1, max: 24 })),
});

function selectOperationName(model, step) {
  const names = Object.entries(OPERATIONS)
    .filter(([, operation]) => operation.listTargets(model, step).length > 0)
    .flatMap(([name, { weight }]) => Array(weight).fill(name));
  return names[step.operationIndex % names.length];
}

/** Runs `steps` an hour apart in a new group. Returns the accepted operations and the ledger. */
async function runSequence(steps) {
  const model = await createModel();
  const executedNames = [];
  const acceptedNames = [];
  let ledger;

  for (const step of steps) {
    model.now += HOUR_MS;
    const name = selectOperationName(model, step);
    const targets = OPERATIONS[name].listTargets(model, step);
    executedNames.push(name);
    try {
      if (await OPERATIONS[name].run(model, targets[step.targetIndex % targets.length], step)) {
        acceptedNames.push(name);
      }
      closeFullyApprovedTasks(model);
      ({ ledger } = await expectModelState(model));
    } catch (cause) {
      throw new Error(`The last of operations=${executedNames} failed`, { cause });
    }
  }

  // The emulator scans a whole collection for each query, so old groups would slow a long run.
  await runAs(model.admin, 'deleteGroup');
  return { acceptedNames, ledger };
}

it(
  `matches the model and keeps the invariants after each of ${COMMAND_COUNT} random commands`,
  async () => {
    const results = [];
    const sequenceArbitrary = fc.array(stepArbitrary, {
      minLength: SEQUENCE_LENGTH,
      maxLength: SEQUENCE_LENGTH,
    });

    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, async steps => {
        results.push(await runSequence(steps));
      }),
      // Shrinking would replay hundreds of sequences and hide the failure behind a timeout.
      {
        seed: SEED,
        numRuns: Math.ceil(COMMAND_COUNT / SEQUENCE_LENGTH),
        unbiased: true,
        endOnFailure: true,
      },
    );

    // Rejected commands keep the invariants trivially, so the run must also have moved stars.
    const acceptedNames = results.flatMap(result => result.acceptedNames);
    const ledger = results.flatMap(result => result.ledger);
    const reversedMethods = ledger
      .filter(entry => entry.reason === 'reversal')
      .map(entry => entry.approval.method);
    const refundKinds = ledger
      .filter(entry => entry.reason === 'refund')
      .map(entry => `${entry.subjectType} ${entry.refundCause}`);
    expect(acceptedNames.length / COMMAND_COUNT).toBeGreaterThan(MIN_ACCEPTED_RATIO);
    expect(new Set(acceptedNames)).toEqual(new Set(Object.keys(OPERATIONS)));
    expect(new Set(reversedMethods)).toEqual(new Set(['reviewed', 'automatic', 'recorded']));
    expect(new Set(refundKinds)).toEqual(
      new Set([
        'groupReward expired',
        'groupReward archived',
        'groupReward cancelled',
        'individualReward cancelled',
      ]),
    );
  },
  COMMAND_COUNT * TIMEOUT_PER_COMMAND_MS,
);
