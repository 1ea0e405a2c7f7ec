import { membershipLost } from '../session/sessionSlice';
import { channelsSlice, draftChanged, MAX_DRAFT_COUNT, MAX_DRAFT_LENGTH } from './channelsSlice';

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

it("drops only the lost group's drafts", () => {
  const otherChannel = { groupId: 'group-2', channelId: 'task-2' };

  const state = reduceActions([
    ...[CHANNEL, otherChannel].map(channel => draftChanged({ ...channel, text: 'Hi' })),
    membershipLost('group-1'),
  ]);

  expect(state).toEqual({
    drafts: [{ ...otherChannel, text: 'Hi' }],
  });
});
