import { joinDetails, preventBreaksInShortDetails } from './joinDetails';

it('keeps a count on the same line as its noun', () => {
  expect(joinDetails('3 subtasks')).toBe('3\u00a0subtasks');
});

it('allows a line break only after the separator', () => {
  expect(joinDetails('Creator', 'Premium')).toBe('Creator\u00a0· Premium');
});

it('omits falsy details', () => {
  expect(joinDetails(false, 'No deadline', null, undefined, '')).toBe('No deadline');
});

it('keeps only a short detail on one line', () => {
  const details = joinDetails('your turn', 'waiting for approval');

  expect(preventBreaksInShortDetails(details)).toBe('your\u00a0turn\u00a0· waiting for approval');
});
