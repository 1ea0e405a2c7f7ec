import { clampTranslation, findTargetIndex, getShiftDirection } from './dragGeometry';

const ROW_HEIGHTS = [60, 100, 60];

it.each([
  { sourceIndex: 0, translationY: 49, expected: 0 },
  { sourceIndex: 0, translationY: 51, expected: 1 },
  { sourceIndex: 0, translationY: 900, expected: 2 },
  { sourceIndex: 2, translationY: -51, expected: 1 },
  { sourceIndex: 2, translationY: -900, expected: 0 },
])(
  'targets index $expected when row $sourceIndex is dragged by $translationY',
  ({ sourceIndex, translationY, expected }) => {
    expect(findTargetIndex(ROW_HEIGHTS, sourceIndex, translationY)).toBe(expected);
  },
);

it('keeps the dragged row inside the list', () => {
  expect(
    [-900, 10, 900].map(translationY => clampTranslation(ROW_HEIGHTS, 1, translationY)),
  ).toEqual([-60, 10, 60]);
});

it('shifts the passed rows up during a downward drag', () => {
  expect([0, 1, 2, 3].map(index => getShiftDirection(index, 0, 2))).toEqual([0, -1, -1, 0]);
});

it('shifts the passed rows down during an upward drag', () => {
  expect([0, 1, 2, 3].map(index => getShiftDirection(index, 3, 1))).toEqual([0, 1, 1, 0]);
});
