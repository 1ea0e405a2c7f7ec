import { truncateText } from './truncateText';

it.each([
  ['Home', 4, 'Home'],
  ['Garden club', 7, 'Garden…'],
  ['🎉🎉🎉', 2, '🎉🎉…'],
  ['On\n\nit', 5, 'On it'],
])('truncates %j at maxLength=%i to %j', (text, maxLength, expectedText) => {
  expect(truncateText(text, maxLength)).toBe(expectedText);
});
