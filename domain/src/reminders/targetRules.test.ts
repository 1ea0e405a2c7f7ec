import { buildTask } from '../../../tests/support/buildTask';
import { getTargetStatus, getTargetTime, isTargetFinished } from './targetRules';

const NOW = 1000;
const TASK = { status: 'open', deadline: 2000, enrolledUserIds: [], submittedUserIds: [] };
const REWARD = { state: 'active', expiresAt: 3000 };
const REDEMPTION = { state: 'redeemed', redeemedAt: 500 };

it.each([
  ["a task's deadline", TASK, 2000],
  ["a reward's expiry", REWARD, 3000],
  ['the time of a redemption', REDEMPTION, 500],
])('counts offsets from %s', (_, target, expectedTime) => {
  expect(getTargetTime(target)).toBe(expectedTime);
});

it.each([
  ['an open task', TASK],
  ['a closed task with enrolled work', { ...TASK, status: 'closed', enrolledUserIds: ['user1'] }],
  ['a closed task with a submission', { ...TASK, status: 'closed', submittedUserIds: ['user1'] }],
  ['a reward 1 ms before its expiry', { ...REWARD, expiresAt: NOW + 1 }],
  ['a reward without an expiry', { ...REWARD, expiresAt: null }],
  ['a pending redemption', REDEMPTION],
])('treats %s as unfinished', (_, target) => {
  expect(isTargetFinished(target, NOW)).toBe(false);
});

it.each([
  ['a closed task', { ...TASK, status: 'closed' }],
  ['an archived task', { ...TASK, status: 'archived' }],
  ['a reward at its expiry', { ...REWARD, expiresAt: NOW }],
  ['a funded reward', { ...REWARD, state: 'funded' }],
  ['an archived reward', { ...REWARD, state: 'archived' }],
  ['a fulfilled redemption', { ...REDEMPTION, state: 'fulfilled' }],
  ['a cancelled redemption', { ...REDEMPTION, state: 'cancelled' }],
])('treats %s as finished', (_, target) => {
  expect(isTargetFinished(target, NOW)).toBe(true);
});

it('treats a task as finished for a user who missed it', () => {
  const task = buildTask({ deadline: 0, missedUserIds: ['user1'], enrolledUserIds: ['user2'] });

  expect(getTargetStatus(task, 'user1', NOW)).toBe('finished');
});
