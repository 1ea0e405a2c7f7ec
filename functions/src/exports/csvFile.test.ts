import { buildFileName, formatCsv } from './csvFile';

it.each([
  ['Küche/Müll 🧹', 'Küche-Müll'],
  ['../a:b*c?', 'a-b-c'],
  ['हमारा घर', 'हमारा-घर'],
  ['❤️', 'Tallystar'],
])('starts the file name of group "%s" with %s', (groupName, expectedPrefix) => {
  const range = { firstDay: '2027-01-01', lastDay: '2027-01-31' };

  expect(buildFileName(groupName, 'star-history', range)).toBe(
    `${expectedPrefix}-star-history-2027-01-01-to-2027-01-31.csv`,
  );
});

it('starts the first page with a byte order mark and the header, also without rows', () => {
  expect(formatCsv(['Member', 'Stars'], [])).toBe('\ufeffMember,Stars\r\n');
});

it('writes a negative amount as a number', () => {
  expect(formatCsv(null, [['Leo', -5]])).toBe('Leo,-5\r\n');
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)'])('keeps %s as text', text => {
  expect(formatCsv(null, [[text]])).toBe(`'${text}\r\n`);
});

it.each([
  ['a,b', '"a,b"'],
  ['a;=b', '"a;=b"'],
  ['a\n=b', '"a\n=b"'],
  ['a "b"', '"a ""b"""'],
])('keeps %j in one cell', (text, expectedCell) => {
  expect(formatCsv(null, [[text]])).toBe(`${expectedCell}\r\n`);
});
