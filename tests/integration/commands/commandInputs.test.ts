import {
  MAX_ADJUSTMENT_NOTE_LENGTH,
  MAX_ADJUSTMENT_STARS,
  MAX_BATCH_DECISIONS,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_ENROLLEES,
  MAX_FULFILLMENT_NOTE_LENGTH,
  MAX_GROUP_NAME_LENGTH,
  MAX_RECURRENCE_INTERVAL,
  MAX_REJECT_REASON_LENGTH,
  MAX_REWARD_COST,
  MAX_REWARD_STOCK,
  MAX_SUBTASKS,
  MAX_TASK_DESCRIPTION_LENGTH,
  MAX_TASK_STARS,
  MAX_TASK_TITLE_LENGTH,
} from '@tallystar/domain';
import { collectOutcomes, runCommand } from '../support/testBackend';
import { buildCommandCases, RECURRENCE, SUBTASK } from './commandCases';

/** The first half of an emoji, which has no UTF-8 encoding. */
const LONE_SURROGATE = '\ud83d';

function listInvalidTexts(maxLength) {
  return [7, ['text'], 'x'.repeat(maxLength + 1), `text ${LONE_SURROGATE}`];
}

function listInvalidRequiredTexts(maxLength) {
  return [...listInvalidTexts(maxLength), null, '  ', '\u200b \u3164'];
}

function listInvalidIntegers(min, max) {
  return [String(min), min - 1, min + 0.5, max + 1, NaN, Infinity];
}

const INVALID_IDS = [undefined, null, 7, '', 'a/b', 'a/b/c', '..', '__id__', 'x'.repeat(201)];
const INVALID_NULLABLE_IDS = INVALID_IDS.filter(value => value !== null);
const INVALID_BOOLEANS = [null, 1, 'true'];
const INVALID_ENUM_VALUES = [null, 0, 'unknown'];
const INVALID_TIMES = ['2100-01-01', -1, 0.5, NaN, Number.MAX_SAFE_INTEGER];

/** Keyed by field name, or by `command.field` where one command has other limits. */
const INVALID_VALUES = {
  groupId: INVALID_IDS,
  userId: INVALID_IDS,
  newUserId: INVALID_IDS,
  taskId: INVALID_IDS,
  seriesId: INVALID_IDS,
  rewardId: INVALID_IDS,
  'setPinnedReward.rewardId': INVALID_NULLABLE_IDS,
  redemptionId: INVALID_IDS,
  messageId: INVALID_IDS,
  targetId: INVALID_IDS,
  inviteCode: [null, 23456789, 'ABCD234', 'ABCD/345', 'A'.repeat(1000)],
  name: listInvalidRequiredTexts(MAX_GROUP_NAME_LENGTH),
  displayName: listInvalidRequiredTexts(MAX_DISPLAY_NAME_LENGTH),
  title: listInvalidRequiredTexts(MAX_TASK_TITLE_LENGTH),
  reason: listInvalidRequiredTexts(MAX_REJECT_REASON_LENGTH),
  'cancelRedemption.reason': listInvalidTexts(MAX_FULFILLMENT_NOTE_LENGTH),
  emoji: listInvalidRequiredTexts(32),
  avatarEmoji: [...listInvalidTexts(32), '  '],
  description: listInvalidTexts(MAX_TASK_DESCRIPTION_LENGTH),
  note: listInvalidTexts(MAX_FULFILLMENT_NOTE_LENGTH),
  purchaseToken: [null, 7, '', 'x'.repeat(4097), LONE_SURROGATE],
  cashAmount: [2.5, '-1', '0', '1.2345', 'two', '9'.repeat(1000)],
  currency: [978, 'EURO', '€'],
  stars: listInvalidIntegers(1, MAX_TASK_STARS),
  'contributeStars.stars': listInvalidIntegers(1, MAX_REWARD_COST),
  cost: listInvalidIntegers(1, MAX_REWARD_COST),
  expectedCost: listInvalidIntegers(1, MAX_REWARD_COST),
  expectedTerms: [30, { cost: 30 }, { cost: 0, cashAmount: null, currency: null }],
  stock: listInvalidIntegers(0, MAX_REWARD_STOCK),
  expectedStock: listInvalidIntegers(0, MAX_REWARD_STOCK),
  maxEnrollees: listInvalidIntegers(1, MAX_ENROLLEES),
  submissionNumber: listInvalidIntegers(1, Number.MAX_SAFE_INTEGER),
  decisions: [
    [],
    [{ taskId: 'task1' }],
    Array(MAX_BATCH_DECISIONS + 1).fill({ taskId: 'task1', userId: 'user1', submissionNumber: 1 }),
  ],
  delta: [0, ...listInvalidIntegers(-MAX_ADJUSTMENT_STARS, MAX_ADJUSTMENT_STARS)],
  'adjustBalance.note': listInvalidRequiredTexts(MAX_ADJUSTMENT_NOTE_LENGTH),
  isOffered: INVALID_BOOLEANS,
  dataset: INVALID_ENUM_VALUES,
  cursor: [7, '', 'a/b'],
  'exportGroupData.startAt': [...INVALID_TIMES, null, 1000],
  'exportGroupData.endAt': [...INVALID_TIMES, null, 0],
  deadline: INVALID_TIMES,
  resumeAt: INVALID_TIMES,
  'setAbsence.userId': INVALID_NULLABLE_IDS,
  'setAbsence.startAt': [null, ...INVALID_TIMES],
  'setAbsence.endAt': [null, 0, ...INVALID_TIMES],
  timeZone: [null, 1, '+01:00', 'x'.repeat(1000)],
  expiresAt: INVALID_TIMES,
  photoRequired: INVALID_BOOLEANS,
  approvalRequired: INVALID_BOOLEANS,
  isApprovalRequiredByDefault: INVALID_BOOLEANS,
  isDueDayOnly: INVALID_BOOLEANS,
  scope: INVALID_ENUM_VALUES,
  assignment: [
    'all',
    { mode: 'random', userIds: ['user1'] },
    { mode: 'all', userIds: [] },
    { mode: 'all', userIds: ['user1', 'user1'] },
  ],
  baseSubtasks: [SUBTASK, [SUBTASK, SUBTASK]],
  clearedSubtaskIds: ['subtask1', ['a/b'], Array(MAX_SUBTASKS + 1).fill('subtask1')],
  isCash: INVALID_BOOLEANS,
  billingStore: INVALID_ENUM_VALUES,
  targetType: INVALID_ENUM_VALUES,
  type: INVALID_ENUM_VALUES,
  role: [...INVALID_ENUM_VALUES, 'creator'],
  subtasks: [
    SUBTASK,
    [null],
    [SUBTASK, SUBTASK],
    [{ ...SUBTASK, id: 'a/b' }],
    [{ ...SUBTASK, title: 'x'.repeat(MAX_TASK_TITLE_LENGTH + 1) }],
    [{ ...SUBTASK, photoRequired: 'true' }],
    Array.from({ length: MAX_SUBTASKS + 1 }, (_, index) => ({ ...SUBTASK, id: `subtask${index}` })),
  ],
  recurrence: [
    'weekly',
    { ...RECURRENCE, frequency: 'hourly' },
    { ...RECURRENCE, interval: 0 },
    { ...RECURRENCE, interval: MAX_RECURRENCE_INTERVAL + 1 },
    { ...RECURRENCE, weekdays: [8] },
    { ...RECURRENCE, weekdays: Array(8).fill(1) },
    { ...RECURRENCE, timeZone: 'x'.repeat(1000) },
  ],
};

// Validation comes before any read, so none of these documents has to exist.
const COMMAND_CASES = buildCommandCases({
  groupId: 'group1',
  userId: 'user1',
  taskId: 'task1',
  rewardId: 'reward1',
  redemptionId: 'redemption1',
  messageId: 'message1',
});

function runWithInputs(name, inputs) {
  return collectOutcomes(inputs.map(input => runCommand('caller', name, input)));
}

describe.each(COMMAND_CASES)('$name', ({ name, input }) => {
  it('validates the unchanged input', async () => {
    expect(await runWithInputs(name, [input])).not.toContain('INVALID_INPUT');
  });

  it('rejects input that is not an object', async () => {
    expect(await runWithInputs(name, [null, 'text', [input]])).toEqual(
      Array(3).fill('INVALID_INPUT'),
    );
  });

  for (const fieldName of Object.keys(input)) {
    it(`rejects each invalid ${fieldName}`, async () => {
      const values = INVALID_VALUES[`${name}.${fieldName}`] ?? INVALID_VALUES[fieldName];

      const outcomes = await runWithInputs(
        name,
        values.map(value => ({ ...input, [fieldName]: value })),
      );

      expect(outcomes).toEqual(values.map(() => 'INVALID_INPUT'));
    });
  }
});
