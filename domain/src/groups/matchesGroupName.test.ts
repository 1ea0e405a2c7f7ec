import { matchesGroupName } from './matchesGroupName';

it.each([
  [" maya's flat ", "Maya's flat"],
  ['Maya’s flat', "Maya's flat"],
  ['The Kumars', 'The Kumars 🏠'],
  ['Home', 'Home ❤️'],
  ['🏠 ', '🏠'],
])('accepts %j for %j', (typedName, groupName) => {
  expect(matchesGroupName(typedName, groupName)).toBe(true);
});

it.each([
  ['', "Maya's flat"],
  ['Maya', "Maya's flat"],
  ['Flat 5', 'Flat 4'],
  ['', '🏠'],
])('rejects %j for %j', (typedName, groupName) => {
  expect(matchesGroupName(typedName, groupName)).toBe(false);
});
