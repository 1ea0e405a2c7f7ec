import { matchesGroupName } from './matchesGroupName';

it.each([" maya's flat ", 'Maya’s flat'])('accepts %j for "Maya\'s flat"', typedName => {
  expect(matchesGroupName(typedName, "Maya's flat")).toBe(true);
});

it.each(['', 'Maya'])('refuses %j for "Maya\'s flat"', typedName => {
  expect(matchesGroupName(typedName, "Maya's flat")).toBe(false);
});
