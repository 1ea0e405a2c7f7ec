import { screen } from '@testing-library/react-native';
import { buildSubtaskProgress } from '../../../../tests/support/buildEnrollment';
import { buildTask } from '../../../../tests/support/buildTask';
import {
  fillField,
  pressControl,
  pressEnter,
  pressText,
} from '../../../../tests/support/interactions';
import { renderTaskEditor } from '../../../../tests/support/renderTaskEditor';

/** Each subtask's title is its id. */
function renderWithSubtasks(subtaskIds, progress = []) {
  const subtasks = subtaskIds.map((id, position) => ({
    id,
    title: id,
    photoRequired: false,
    position,
  }));
  return renderTaskEditor({
    task: buildTask({ groupId: 'group-1', subtasks, enrolledUserIds: ['user-2'] }),
    progress,
  });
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
  await pressText('Description and subtasks');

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

it('restores a removed subtask at its index on Undo', async () => {
  const { getSavedInput } = await renderWithSubtasks(['wash', 'dry']);
  await pressControl('Remove subtask 1');

  await pressControl('Undo removing wash');
  await pressText('Save task');

  expect(getSavedInput().subtasks).toMatchObject([{ id: 'wash' }, { id: 'dry' }]);
});

it("sends the subtasks that it opened with as the merge base, without another admin's addition", async () => {
  const { getSavedInput, updateStoredTask } = await renderWithSubtasks([]);

  await updateStoredTask({
    subtasks: [{ id: 'dry', title: 'dry', photoRequired: false, position: 0 }],
  });
  await pressText('Save task');

  expect(getSavedInput()).toMatchObject({ baseSubtasks: [], subtasks: [] });
});

describe('a subtask that Leo has ticked', () => {
  let editor;

  beforeEach(async () => {
    editor = await renderWithSubtasks(
      ['wash'],
      [buildSubtaskProgress('wash', { userId: 'user-2' })],
    );
  });

  it('names his work before its removal is saved', async () => {
    await pressControl('Remove subtask 1');
    await pressText('Save task');

    expect(screen.getByText('Leo already worked on it.')).toBeOnTheScreen();
    expect(editor.runCommand).not.toHaveBeenCalled();
  });

  it('saves without a question when it is removed and retyped', async () => {
    await pressControl('Remove subtask 1');
    await pressText('Add a subtask');
    await fillField('Subtask 1', 'wash');
    await pressText('Save task');

    expect(editor.runCommand).toHaveBeenCalledTimes(1);
  });

  it('keeps the ticks by default when it is reworded', async () => {
    await fillField('Subtask 1', 'rinse');
    await pressText('Save task');

    await pressControl('Save changes');

    expect(editor.getSavedInput().clearedSubtaskIds).toEqual([]);
  });

  it('clears the ticks on request when it is reworded', async () => {
    await fillField('Subtask 1', 'rinse');
    await pressText('Save task');

    await pressText('Keep the ticks for “rinse”');
    await pressControl('Save changes');

    expect(editor.getSavedInput().clearedSubtaskIds).toEqual(['wash']);
  });
});
