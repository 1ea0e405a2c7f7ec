import { RECENT_MESSAGE_COUNT } from '@tallystar/domain';
import { membershipLost } from '../session/sessionSlice';
import {
  channelRead,
  channelsSlice,
  draftChanged,
  MAX_DRAFT_COUNT,
  MAX_DRAFT_LENGTH,
} from './channelsSlice';

const CHANNEL = { groupId: 'group-1', channelId: 'task-1' };

function reduceActions(actions) {
  return actions.reduce(channelsSlice.reducer, channelsSlice.getInitialState());
}

it('deletes an emptied draft', () => {
  const { drafts } = reduceActions(['Hi', ''].map(text => draftChanged({ ...CHANNEL, text })));

  expect(drafts).toEqual([]);
});

it('drops the least recently edited draft beyond MAX_DRAFT_COUNT', () => {
  const { drafts } = reduceActions(
    Array.from({ length: MAX_DRAFT_COUNT + 1 }, (_, index) =>
      draftChanged({ ...CHANNEL, channelId: `task-${index}`, text: 'Hi' }),
    ),
  );

  expect(drafts).toHaveLength(MAX_DRAFT_COUNT);
  expect(drafts.at(-1).channelId).toBe('task-1');
});

it('stores at most MAX_DRAFT_LENGTH characters of a draft', () => {
  const { drafts } = reduceActions([
    draftChanged({ ...CHANNEL, text: 'x'.repeat(MAX_DRAFT_LENGTH + 1) }),
  ]);

  expect(drafts[0].text).toHaveLength(MAX_DRAFT_LENGTH);
});

it('never moves a read mark back', () => {
  const { readMarks } = reduceActions([2, 1].map(sentAt => channelRead({ ...CHANNEL, sentAt })));

  expect(readMarks).toEqual([{ ...CHANNEL, sentAt: 2 }]);
});

it("drops a group's oldest read mark beyond RECENT_MESSAGE_COUNT", () => {
  const { readMarks } = reduceActions(
    Array.from({ length: RECENT_MESSAGE_COUNT + 1 }, (_, index) =>
      channelRead({ ...CHANNEL, channelId: `task-${index}`, sentAt: index }),
    ),
  );

  expect(readMarks).toHaveLength(RECENT_MESSAGE_COUNT);
  expect(readMarks.at(-1).sentAt).toBe(1);
});

it("drops only the lost group's drafts and read marks", () => {
  const otherChannel = { groupId: 'group-2', channelId: 'task-2' };

  const state = reduceActions([
    ...[CHANNEL, otherChannel].flatMap(channel => [
      draftChanged({ ...channel, text: 'Hi' }),
      channelRead({ ...channel, sentAt: 1 }),
    ]),
    membershipLost('group-1'),
  ]);

  expect(state).toEqual({
    drafts: [{ ...otherChannel, text: 'Hi' }],
    readMarks: [{ ...otherChannel, sentAt: 1 }],
  });
});
