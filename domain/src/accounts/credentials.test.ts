import { currentPasswordSchema, emailSchema, formatEmail, newPasswordSchema } from './credentials';

function getErrorMessage(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

describe('emailSchema', () => {
  it.each([
    [' Sam@Example.com ', 'sam@example.com'],
    ["sam.o'neil+home@mail.example.co.uk\n", "sam.o'neil+home@mail.example.co.uk"],
    ['tom&jerry@example.com', 'tom&jerry@example.com'],
    ['a@müller.de', 'a@xn--mller-kva.de'],
    ['a@MU\u0308LLER.de', 'a@xn--mller-kva.de'],
    ['a@пример.рф', 'a@xn--e1afmkfd.xn--p1ai'],
    ['\u202a\u200esam@\u200bexample.com\u202c\ufeff', 'sam@example.com'],
  ])('parses %j as %j', (text, expectedEmail) => {
    expect(emailSchema.parse(text)).toBe(expectedEmail);
  });

  it('asks for an address when the text is blank', () => {
    expect(getErrorMessage(emailSchema, '  ')).toBe('Enter your email address.');
  });

  it.each([
    'sam',
    'sam@example',
    'sam@example.com@example.org',
    'sam@example.com, leo@example.com',
    'sam@example.com\r\nBcc: leo@example.com',
  ])('rejects %j', text => {
    expect(getErrorMessage(emailSchema, text)).toBe(
      'Enter an email address like name@example.com.',
    );
  });

  it('rejects an address of 255 characters', () => {
    expect(emailSchema.safeParse('@example.com'.padStart(255, 'a')).success).toBe(false);
  });
});

it.each([
  ['a@xn--mller-kva.de', 'a@müller.de'],
  ['a@xn--9.de', 'a@xn--9.de'],
])('displays the address %s as %s', (email, expectedText) => {
  expect(formatEmail(email)).toBe(expectedText);
});

it('lets a long address wrap before each @ and dot', () => {
  const parts = formatEmail('alexandra.richardson@example.com').split('\u200b');

  expect(parts).toEqual(['alexandra', '.richardson', '@example', '.com']);
});

it('parses a displayed long address back to the stored one', () => {
  const email = 'alexandra.richardson@xn--mller-kva.de';

  expect(emailSchema.parse(formatEmail(email))).toBe(email);
});

describe('newPasswordSchema', () => {
  it('keeps case and surrounding spaces', () => {
    expect(newPasswordSchema.parse(' Secret ')).toBe(' Secret ');
  });

  it.each([
    [7, 'Use at least 8 characters.'],
    [257, 'Use 256 characters or fewer.'],
  ])('rejects %i characters', (length, expectedMessage) => {
    expect(getErrorMessage(newPasswordSchema, 'a'.repeat(length))).toBe(expectedMessage);
  });
});

describe('currentPasswordSchema', () => {
  it('accepts a 6-character password', () => {
    expect(currentPasswordSchema.parse('secret')).toBe('secret');
  });
});
