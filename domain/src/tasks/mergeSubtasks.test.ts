import { mergeSubtasks } from './mergeSubtasks';

const WIPE = { id: 'wipe', title: 'Wipe', photoRequired: false };
const MOP = { id: 'mop', title: 'Mop', photoRequired: false };
const DUST = { id: 'dust', title: 'Dust', photoRequired: false };
const WIPE_TWICE = { ...WIPE, title: 'Wipe twice' };
const WIPE_DRY = { ...WIPE, title: 'Wipe dry' };
const RETYPED_WIPE = { ...WIPE, id: 'new' };

it.each([
  ['keeps the additions of both admins', [WIPE, MOP], [WIPE, DUST], [WIPE, MOP, DUST]],
  ["keeps the other admin's rewording", [WIPE, MOP], [WIPE_TWICE], [WIPE_TWICE, MOP]],
  ["keeps the other admin's removal", [WIPE, MOP], [], [MOP]],
  ['removes only the subtask that the editor removed', [], [WIPE, DUST], [DUST]],
  ['prefers the later of two rewordings', [WIPE_DRY], [WIPE_TWICE], [WIPE_DRY]],
  ['gives a retyped subtask its former id', [RETYPED_WIPE], [WIPE], [WIPE]],
  [
    'keeps the id of a second subtask with the same title',
    [WIPE, RETYPED_WIPE],
    [WIPE],
    [WIPE, RETYPED_WIPE],
  ],
  ['adds a subtask once when the save is repeated', [WIPE, MOP], [WIPE, MOP], [WIPE, MOP]],
])('%s', (_, edited, stored, expected) => {
  expect(mergeSubtasks([WIPE], edited, stored)).toEqual(expected);
});
