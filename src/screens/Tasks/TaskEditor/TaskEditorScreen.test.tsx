import { DomainError } from '@tallystar/domain';
import { act, screen } from '@testing-library/react-native';
import { buildTask } from '../../../../tests/support/buildTask';
import {
  dropCommandReplies,
  listRequestIds,
  listSentCommands,
} from '../../../../tests/support/commandStubs';
import { fillField, pressControl, pressText } from '../../../../tests/support/interactions';
import { renderTaskEditor } from '../../../../tests/support/renderTaskEditor';

describe('a new task', () => {
  it('sends the typed and stepped fields', async () => {
    const { getSavedInput } = await renderTaskEditor();

    await fillField('Title', '  Paint the fence ');
    await fillField('Stars', '1,000');
    await pressControl('Increase Spots');
    await pressText('Photo proof required');
    await pressText('Save task');

    expect(getSavedInput()).toEqual({
      groupId: 'group-1',
      title: 'Paint the fence',
      description: '',
      emoji: '📋',
      stars: 1000,
      deadline: null,
      maxEnrollees: 2,
      photoRequired: true,
      subtasks: [],
      recurrence: null,
      assignment: null,
      approvalRequired: true,
      isDueDayOnly: false,
    });
  });

  it('replaces the editor with the detail of the saved task', async () => {
    const { navigationActions } = await renderTaskEditor();

    await fillField('Title', 'Dishes');
    await pressText('Save task');

    expect(navigationActions).toMatchObject([
      { type: 'REPLACE', payload: { name: 'TaskDetail', params: { taskId: 'new-task' } } },
    ]);
  });

  it('ignores a second tap after the reply', async () => {
    const { runCommand } = await renderTaskEditor();
    await fillField('Title', 'Dishes');

    await pressText('Save task');
    await pressText('Save task');

    expect(runCommand).toHaveBeenCalledTimes(1);
  });

  it.each([
    { label: 'Title', text: ' ', message: 'Give the task a title.' },
    { label: 'Title', text: 'a'.repeat(81), message: 'Use 80 characters or fewer.' },
    { label: 'Description (optional)', text: 'a'.repeat(2001), message: /Use 2,?000 characters/ },
    { label: 'Stars', text: '2.5', message: /whole number from 1 to 1,?000/ },
    { label: 'Spots', text: '51', message: 'Enter a whole number from 1 to 50.' },
  ])('rejects $label with $message', async ({ label, text, message }) => {
    const { runCommand } = await renderTaskEditor();
    await fillField('Title', 'Dishes');
    await pressText('Description and subtasks');

    await fillField(label, text);
    await pressText('Save task');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(runCommand).not.toHaveBeenCalled();
  });

  it('keeps the text and shows the reason after a failed save', async () => {
    const { runCommand } = await renderTaskEditor();
    runCommand.mockRejectedValue(new DomainError('COMMAND_EXPIRED', 'Past its deadline'));

    await fillField('Title', 'Dishes');
    await pressText('Save task');

    expect(screen.getByText(/didn't reach Tallystar/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dishes');
  });

  it('decreases the stars from 10 to 5, and then by one', async () => {
    await renderTaskEditor();

    await pressControl('Decrease Stars');
    await pressControl('Decrease Stars');

    expect(screen.getByLabelText('Stars')).toHaveDisplayValue('4');
  });

  it('turns off Needs approval', async () => {
    const { getSavedInput } = await renderTaskEditor();
    await fillField('Title', 'Dishes');

    await pressText('Needs approval');
    await pressText('Save task');

    expect(getSavedInput().approvalRequired).toBe(false);
  });

  it('suggests the emoji of the latest title', async () => {
    await renderTaskEditor();

    await fillField('Title', 'Wash');
    await fillField('Title', 'Wash the car');

    expect(screen.getByLabelText('Change emoji')).toHaveTextContent('🚗');
  });

  it('keeps a chosen emoji when the title changes', async () => {
    await renderTaskEditor();
    await pressControl('Change emoji');
    await pressText('🐟');
    await screen.findByText('Save task');

    await fillField('Title', 'Wash the car');

    expect(screen.getByLabelText('Change emoji')).toHaveTextContent('🐟');
  });

  it('disables Save offline and says why', async () => {
    const { services } = await renderTaskEditor();

    await act(async () => services.connectivity.setOnline(false));

    expect(screen.getByText('Save task')).toBeDisabled();
    expect(screen.getByText("You're offline. Reconnect to do this.")).toBeOnTheScreen();
  });

  it('explains the free limit at 10 open tasks before anything is typed', async () => {
    await renderTaskEditor({
      currentTasks: Array.from({ length: 10 }, (_, index) => buildTask({ id: `task-${index}` })),
    });

    expect(screen.getByText('Free groups can have 10 open tasks at a time.')).toBeOnTheScreen();
    expect(screen.getByText('Save task')).toBeDisabled();
  });

  it('offers Premium when the server rejects at the limit', async () => {
    const { runCommand } = await renderTaskEditor();
    runCommand.mockRejectedValue(
      new DomainError('OPEN_TASK_LIMIT', 'At the limit', { maxOpenTasks: 10 }),
    );

    await fillField('Title', 'Dishes');
    await pressText('Save task');

    expect(screen.getByText('See Premium')).toBeOnTheScreen();
  });
});

describe('templates', () => {
  it('fills the form', async () => {
    const { getSavedInput } = await renderTaskEditor();

    await pressText('Templates');
    await pressText('Take out the trash');
    await screen.findByText('Save task');
    await pressText('Save task');

    expect(getSavedInput()).toMatchObject({
      title: 'Take out the trash',
      stars: 5,
      recurrence: { frequency: 'weekly' },
      subtasks: [{ title: 'Empty every bin' }, { title: 'Put in new bags' }],
    });
  });

  it('keeps typed stars and capacity', async () => {
    await renderTaskEditor();
    await fillField('Stars', '7');
    await fillField('Spots', '4');

    await pressText('Templates');
    await pressText('Take out the trash');

    expect(await screen.findByLabelText('Stars')).toHaveDisplayValue('7');
    expect(screen.getByLabelText('Spots')).toHaveDisplayValue('4');
  });

  it('asks before replacing typed text', async () => {
    await renderTaskEditor();
    await fillField('Title', 'Paint the fence');

    await pressText('Templates');
    await pressText('Take out the trash');
    await pressText('Keep mine');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Paint the fence');
  });
});

describe('editing', () => {
  it('returns to the detail below instead of opening another', async () => {
    const { navigationActions } = await renderTaskEditor({ task: buildTask({ id: 'task-1' }) });

    await pressText('Save task');

    expect(navigationActions).toMatchObject([
      { type: 'POP_TO', payload: { name: 'TaskDetail', params: { taskId: 'task-1' } } },
    ]);
  });

  it("keeps another admin's change to a field that the user left alone", async () => {
    const { getSavedInput, updateStoredTask } = await renderTaskEditor({
      task: buildTask({ stars: 20 }),
    });

    await fillField('Title', 'Dishes');
    await updateStoredTask({ stars: 35 });
    await pressText('Save task');

    expect(getSavedInput()).toMatchObject({ title: 'Dishes', stars: 35 });
  });

  it('locks the star value while a submission is pending', async () => {
    await renderTaskEditor({ task: buildTask({ stars: 15, submittedUserIds: ['user-2'] }) });

    expect(screen.getByLabelText('Stars')).toBeDisabled();
    expect(screen.getByText(/Locked at 15. First approve or reject/)).toBeOnTheScreen();
  });

  it('rejects a star value that was changed before a submission arrived', async () => {
    const { runCommand, updateStoredTask } = await renderTaskEditor({
      task: buildTask({ stars: 15 }),
    });

    await fillField('Stars', '1');
    await updateStoredTask({ submittedUserIds: ['user-2'], hasSubmissions: true });
    await pressText('Save task');

    expect(screen.getByRole('alert')).toHaveTextContent(/First approve or reject/);
    expect(screen.getByLabelText('Stars')).toBeEnabled();
    expect(runCommand).not.toHaveBeenCalled();
  });

  it('rejects 1 spot when 2 are taken', async () => {
    await renderTaskEditor({
      task: buildTask({ maxEnrollees: 3, enrolledUserIds: ['user-1', 'user-2'] }),
    });

    await fillField('Spots', '1');
    await pressText('Save task');

    expect(screen.getByRole('alert')).toHaveTextContent('2 spots are already taken.');
  });

  it('disables Save when the task is archived meanwhile', async () => {
    const { updateStoredTask } = await renderTaskEditor({ task: buildTask() });

    await updateStoredTask({ status: 'archived' });

    expect(screen.getByText('Save task')).toBeDisabled();
    expect(screen.getByText('This task is archived.')).toBeOnTheScreen();
  });
});

it('adds a duplicate as a new task, without the passed deadline', async () => {
  const { services } = await renderTaskEditor({
    sourceTask: buildTask({ title: 'Dishes', deadline: 1 }),
  });

  await pressText('Save task');

  expect(listSentCommands(services)).toMatchObject([
    ['addTask', { title: 'Dishes', deadline: null }],
  ]);
});

describe('after a save whose reply was lost', () => {
  let view;

  beforeEach(async () => {
    view = await renderTaskEditor();
    dropCommandReplies(view.services);
    await fillField('Title', 'Dishes');
    await pressText('Save task');
    await act(() => jest.advanceTimersByTimeAsync(20_000));
    view.runCommand.mockResolvedValue({ taskId: 'new-task' });
  });

  it('edits that task instead of adding another', async () => {
    await fillField('Stars', '15');
    await pressText('Save task');

    expect(listSentCommands(view.services).at(-1)).toMatchObject([
      'editTask',
      { taskId: 'new-task', stars: 15 },
    ]);
  });

  it('opens the task on a late reply, without another command', async () => {
    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(view.navigationActions).toMatchObject([{ payload: { params: { taskId: 'new-task' } } }]);
    expect(new Set(listRequestIds(view.services)).size).toBe(1);
  });

  it('stays open on a late reply if a field has changed since', async () => {
    await fillField('Stars', '15');

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(screen.getByText(/went through/)).toBeOnTheScreen();
    expect(view.navigationActions).toEqual([]);
  });
});

it('sends no second edit on a late reply when the first one changed an unedited field', async () => {
  const task = buildTask({ id: 'task-1', groupId: 'group-1' });
  const { services, runCommand, updateStoredTask, navigationActions } = await renderTaskEditor({
    task,
  });
  dropCommandReplies(services);
  await fillField('Title', 'Dishes');
  await pressText('Save task');
  await act(() => jest.advanceTimersByTimeAsync(20_000));
  await updateStoredTask({ title: 'Dishes', maxEnrollees: 3 });

  runCommand.mockResolvedValue(null);
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(navigationActions).toHaveLength(1);
  expect(new Set(listRequestIds(services)).size).toBe(1);
});
