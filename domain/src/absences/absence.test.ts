import { buildMembership } from '../../../tests/support/buildMembership';
import { addDays } from '../days';
import { replaceAbsence } from './absence';
import { findAbsenceAccessError, findAbsenceRangeError } from './absenceRules';

const TODAY = '2027-01-10';

/** Offsets are in days from today. */
function buildRange([firstOffset, lastOffset]) {
  return { firstDay: addDays(TODAY, firstOffset), lastDay: addDays(TODAY, lastOffset) };
}

const buildAbsence = offsets => ({ userId: 'leo', ...buildRange(offsets) });

describe('replaceAbsence', () => {
  it.each([
    ['replaces a future absence', [2, 4], [3, 6], [[3, 6]]],
    ['clears a future absence', [2, 4], null, []],
    ['keeps the past days of a cleared absence', [-2, 4], null, [[-2, -1]]],
    ['extends a current absence', [-2, 4], [-2, 9], [[-2, 9]]],
    ['ends a current absence yesterday', [-2, 4], [-2, -1], [[-2, -1]]],
    ['drops an absence that ended 8 days ago', [-9, -8], [1, 1], [[1, 1]]],
  ])('%s', (_, storedOffsets, offsets, expectedOffsets) => {
    const range = offsets && buildRange(offsets);

    expect(replaceAbsence([buildAbsence(storedOffsets)], 'leo', range, TODAY)).toEqual(
      expectedOffsets.map(buildAbsence),
    );
  });

  it('keeps a future absence when a past one is added', () => {
    const absences = replaceAbsence([buildAbsence([5, 9])], 'leo', buildRange([-3, -2]), TODAY);

    expect(absences).toEqual([buildAbsence([5, 9]), buildAbsence([-3, -2])]);
  });

  it("keeps a member's absence when the group's is cleared", () => {
    expect(replaceAbsence([buildAbsence([1, 2])], null, null, TODAY)).toEqual([
      buildAbsence([1, 2]),
    ]);
  });
});

it.each([
  ['admin', [-7, 0], undefined],
  ['admin', [-8, 0], 'startAt'],
  ['member', [1, 366], undefined],
  ['member', [0, 3], 'startAt'],
  ['member', [1, 367], 'endAt'],
])('for role=%s and day offsets %j, finds invalid field=%s', (role, offsets, expectedField) => {
  const error = findAbsenceRangeError(
    { absences: [] },
    buildMembership({ role }),
    'leo',
    buildRange(offsets),
    TODAY,
  );

  expect(error?.details.field).toBe(expectedField);
});

it('lets a member extend an absence that has started', () => {
  const group = { absences: [buildAbsence([-10, 1])] };

  expect(
    findAbsenceRangeError(
      group,
      buildMembership({ role: 'member' }),
      'leo',
      buildRange([-10, 5]),
      TODAY,
    ),
  ).toBeNull();
});

it.each([
  ["the group's absence to a member", { isManaged: false }, null],
  ["another member's absence to a member", { isManaged: false }, 'mia'],
  ['their own absence to a managed member', { isManaged: true }, 'leo'],
])('denies %s', (_, fields, userId) => {
  const actor = buildMembership({ userId: 'leo', role: 'member', ...fields });

  expect(findAbsenceAccessError(actor, userId)).toMatchObject({ code: 'FORBIDDEN' });
});
