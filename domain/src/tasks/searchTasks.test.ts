import { buildTask } from '../../../tests/support/buildTask';
import { searchTasks } from './searchTasks';

const isMatch = (fields, query) => searchTasks([buildTask(fields)], query).length === 1;

it.each([
  ['KITCH', 'Clean the kitchen'],
  ['  clean   the ', 'Clean the kitchen'],
  ['kitchen clean', 'Clean the kitchen'],
  ['   ', 'Clean the kitchen'],
  ['cafe', 'Tidy the café'],
  ['café', 'Tidy the cafe'],
  ['strasse', 'Straße kehren'],
  ['lazienka', 'Łazienka'],
  ['isik', 'Işık'],
  ['leo’s room', "Leo's room"],
  ['(upstairs', 'Vacuum (upstairs)'],
  ['🐕', 'Walk the 🐕'],
])('matches query "%s" to title "%s"', (query, title) => {
  expect(isMatch({ title }, query)).toBe(true);
});

it('requires every word of the query', () => {
  expect(isMatch({ title: 'Clean the kitchen' }, 'clean garage')).toBe(false);
});

it('searches the description', () => {
  expect(isMatch({ description: 'Before dinner' }, 'dinner')).toBe(true);
});

it('searches subtask titles', () => {
  expect(isMatch({ subtasks: [{ title: 'Mop the floor' }] }, 'mop')).toBe(true);
});
