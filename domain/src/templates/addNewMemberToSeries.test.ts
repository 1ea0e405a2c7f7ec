import { buildGroup } from '../../../tests/support/buildGroup';
import { buildSeries } from '../../../tests/support/buildSeries';
import { buildTask } from '../../../tests/support/buildTask';
import { DAY_MS } from '../common';
import { addNewMemberToSeries } from './addNewMemberToSeries';

const NOW = 1000;
const CONTEXT = { group: buildGroup({ memberIds: ['creator', 'new'] }), now: NOW };
const ASSIGNMENT = { mode: 'rotation', userIds: ['creator'] };

function addMember(rotationOffset, taskFields = {}, seriesFields = {}) {
  const series = buildSeries({
    assignment: ASSIGNMENT,
    includesNewMembers: true,
    turnUserId: 'creator',
    ...seriesFields,
  });
  const currentTask = buildTask({
    assignment: ASSIGNMENT,
    enrolledUserIds: ['creator'],
    dueDayStartAt: NOW + 1,
    ...taskFields,
  });
  return addNewMemberToSeries(CONTEXT, { series, currentTask }, 'new', rotationOffset);
}

it.each([
  [0, 'creator'],
  [1, 'new'],
  [2, 'creator'],
  [3, 'new'],
])('with rotationOffset=%d gives the current turn to %s', (rotationOffset, expectedUserId) => {
  expect(addMember(rotationOffset)).toMatchObject({
    series: { turnUserId: expectedUserId },
    currentTask: { enrolledUserIds: [expectedUserId] },
  });
});

it.each([
  ['due today', { dueDayStartAt: NOW }],
  ['approved', { enrolledUserIds: [], approvedUserIds: ['creator'] }],
  ['reassigned', { enrolledUserIds: ['other'] }],
  ['assigned separately', { assignment: { mode: 'all', userIds: ['creator'] } }],
])('does not transfer an occurrence that is %s', (_, taskFields) => {
  expect(addMember(1, taskFields).currentTask.enrolledUserIds).not.toContain('new');
});

it('offsets the later turns when the occurrence is not transferred', () => {
  const states = [0, 1].map(rotationOffset => addMember(rotationOffset, { dueDayStartAt: NOW }));

  expect(states.map(({ series }) => series.rotationIndex)).toEqual([1, 0]);
});

it('gives the new member the turn after a skipped occurrence', () => {
  const { series } = addMember(1, { isSkipped: true, enrolledUserIds: [] }, { turnUserId: null });

  expect(series).toMatchObject({ turnUserId: null, rotationIndex: 1 });
});

it('only appends a member who joins 14 days after the setup', () => {
  expect(addMember(1, {}, { createdAt: NOW - 14 * DAY_MS })).toMatchObject({
    series: { assignment: { userIds: ['creator', 'new'] }, turnUserId: 'creator' },
    currentTask: { enrolledUserIds: ['creator'] },
  });
});

it('changes nothing when it is repeated', () => {
  const state = addMember(0);

  expect(addNewMemberToSeries(CONTEXT, state, 'new', 1)).toBe(state);
});
