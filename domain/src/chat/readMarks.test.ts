import {
  applyReadMark,
  INITIAL_READ_TIMES,
  isMessageRead,
  MAX_CHANNEL_READ_TIMES,
} from './readMarks';

function applyMarks(marks) {
  return marks.reduce(applyReadMark, INITIAL_READ_TIMES);
}

it.each([
  ['task-1', 20, true],
  ['task-1', 20.001, false],
  ['task-2', 10, true],
  ['task-2', 11, false],
])('isMessageRead in %s at %d is %s', (channelId, sentAt, expected) => {
  const readTimes = { groupReadTime: 10, channelReadTimes: { 'task-1': 20 } };

  expect(isMessageRead({ channelId, sentAt }, readTimes)).toBe(expected);
});

it("ignores another device's older mark", () => {
  const readTimes = applyMarks([
    { channelId: 'task-1', sentAt: 20, groupReadTime: 10 },
    { channelId: 'task-1', sentAt: 15, groupReadTime: 5 },
  ]);

  expect(readTimes).toEqual({ groupReadTime: 10, channelReadTimes: { 'task-1': 20 } });
});

it('drops the channel times that groupReadTime covers', () => {
  const readTimes = applyMarks([
    { channelId: 'task-1', sentAt: 10 },
    { channelId: 'task-2', sentAt: 20, groupReadTime: 20 },
  ]);

  expect(readTimes.channelReadTimes).toEqual({});
});

describe('after the marks of 365 channels', () => {
  const marks = Array.from({ length: 365 }, (_, index) => ({
    channelId: `task-${index}`,
    sentAt: index + 1,
  }));
  const readTimes = applyMarks(marks);

  it('holds MAX_CHANNEL_READ_TIMES entries', () => {
    expect(Object.keys(readTimes.channelReadTimes)).toHaveLength(MAX_CHANNEL_READ_TIMES);
  });

  it('keeps every channel read', () => {
    expect(marks.filter(mark => !isMessageRead(mark, readTimes))).toEqual([]);
  });
});
