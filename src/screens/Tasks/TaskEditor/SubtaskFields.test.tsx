import { screen } from '@testing-library/react-native';
import { buildTask } from '../../../../tests/support/buildTask';
import {
  fillField,
  pressControl,
  pressEnter,
  pressText,
} from '../../../../tests/support/interactions';
import { renderTaskEditor } from '../../../../tests/support/renderTaskEditor';

/** Each subtask's title is its id. */
function renderWithSubtasks(subtaskIds) {
  const subtasks = subtaskIds.map((id, position) => ({
    id,
    title: id,
    photoRequired: false,
    position,
  }));
  return renderTaskEditor({ task: buildTask({ subtasks }) });
}

it('inserts the next subtask on Enter', async () => {
  const { getSavedInput } = await renderWithSubtasks(['wash', 'store']);

  await pressEnter('Subtask 1');
  await fillField('Subtask 2', 'dry');
  await pressText('Save task');

  expect(getSavedInput().subtasks).toMatchObject([
    { title: 'wash' },
    { title: 'dry' },
    { title: 'store' },
  ]);
});

it('turns each line of a pasted list into a subtask', async () => {
  const { getSavedInput } = await renderWithSubtasks([]);

  await pressText('Add a subtask');
  await fillField('Subtask 1', 'wash\r\n\r\ndry\n');
  await pressText('Save task');

  expect(getSavedInput().subtasks).toMatchObject([{ title: 'wash' }, { title: 'dry' }]);
});

it.each(['- wash\n- dry', '• wash\n• dry', '1. wash\n2) dry', '- [ ] wash\n- [x] dry'])(
  'removes the list markers of the pasted text %j',
  async text => {
    await renderWithSubtasks(['step']);

    await fillField('Subtask 1', text);

    expect(screen.getByLabelText('Subtask 1')).toHaveDisplayValue('wash');
    expect(screen.getByLabelText('Subtask 2')).toHaveDisplayValue('dry');
  },
);

it('drops a new row that was left empty', async () => {
  const { getSavedInput } = await renderWithSubtasks(['wash']);

  await pressText('Add a subtask');
  await pressText('Save task');

  expect(getSavedInput().subtasks).toMatchObject([{ id: 'wash' }]);
});

it('rejects a stored subtask whose title was cleared', async () => {
  await renderWithSubtasks(['wash']);

  await fillField('Subtask 1', '');
  await pressText('Save task');

  expect(screen.getByRole('alert')).toHaveTextContent('Name this subtask, or remove it.');
});

it('removes a subtask', async () => {
  const { getSavedInput } = await renderWithSubtasks(['wash', 'dry']);

  await pressControl('Remove subtask 1');
  await pressText('Save task');

  expect(getSavedInput().subtasks).toEqual([{ id: 'dry', title: 'dry', photoRequired: false }]);
});

it('moves a subtask with its id and photo toggle through the menu', async () => {
  const { getSavedInput } = await renderWithSubtasks(['wash', 'dry']);
  await pressControl('Photo required for subtask 2', 'switch');

  await pressControl('Reorder subtask 2');
  await pressText('Move up');
  await screen.findByText('Save task');
  await pressText('Save task');

  expect(getSavedInput().subtasks).toEqual([
    { id: 'dry', title: 'dry', photoRequired: true },
    { id: 'wash', title: 'wash', photoRequired: false },
  ]);
});

it('offers no 31st subtask', async () => {
  await renderWithSubtasks(Array.from({ length: 30 }, (_, index) => `step-${index}`));

  await pressEnter('Subtask 30');

  expect(screen.queryByLabelText('Subtask 31')).toBeNull();
  expect(screen.getByText('Add a subtask')).toBeDisabled();
});

it('keeps the pasted lines past the limit in the 30th subtask', async () => {
  await renderWithSubtasks(Array.from({ length: 29 }, (_, index) => `step-${index}`));

  await fillField('Subtask 29', 'wash\ndry\nstore');

  expect(screen.getByLabelText('Subtask 30')).toHaveDisplayValue('dry store');
});
