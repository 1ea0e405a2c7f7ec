import { buildMessage } from '../../../tests/support/buildMessage';
import { mergeRecentMessages } from './mergeRecentMessages';

function buildMessages(sentTimes) {
  return sentTimes.map(sentAt => buildMessage({ text: String(sentAt), sentAt }));
}

it.each([
  {
    title: 'uses the recent messages when there are no pages',
    paged: [],
    recent: [2, 1],
    expected: [2, 1],
  },
  {
    title: 'extends overlapping pages',
    paged: [3, 2, 1],
    recent: [5, 4, 3],
    expected: [5, 4, 3, 2, 1],
  },
  { title: 'drops pages that would leave a gap', paged: [2, 1], recent: [9, 8], expected: [9, 8] },
  { title: 'keeps pages that are newer', paged: [9, 8], recent: [2, 1], expected: [9, 8] },
  { title: 'keeps pages without recent messages', paged: [2, 1], recent: [], expected: [2, 1] },
])('$title', ({ paged, recent, expected }) => {
  expect(mergeRecentMessages(buildMessages(paged), buildMessages(recent))).toEqual(
    buildMessages(expected),
  );
});
