import { suggestTaskEmoji } from './suggestTaskEmoji';

it.each([
  ['Make your bed', '🛏️'],
  ['Take out the BINS!', '🗑️'],
  ['Do the dishes', '🍽️'],
  ['Wash the car', '🚗'],
  ["Fill the cat's bowl", '🐱'],
  ['Order the catalog', '📋'],
  ['', '📋'],
])('suggests for "%s" the emoji %s', (title, expectedEmoji) => {
  expect(suggestTaskEmoji(title)).toBe(expectedEmoji);
});
