import { buildGroup } from '../../../tests/support/buildGroup';
import { findAbsenceEndDay } from './findAbsenceEndDay';

const GROUP = buildGroup({
  absences: [
    { userId: 'user-1', firstDay: '2027-01-08', lastDay: '2027-01-10' },
    { userId: null, firstDay: '2027-01-11', lastDay: '2027-01-15' },
  ],
});

it("continues from the member's absence into the group's", () => {
  expect(findAbsenceEndDay(GROUP, 'user-1', '2027-01-08')).toBe('2027-01-15');
});

it('returns null before an absence starts', () => {
  expect(findAbsenceEndDay(GROUP, 'user-2', '2027-01-08')).toBeNull();
});
