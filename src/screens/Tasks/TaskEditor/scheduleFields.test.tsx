import { act, screen } from '@testing-library/react-native';
import { buildTask } from '../../../../tests/support/buildTask';
import { fillField, pressControl, pressText } from '../../../../tests/support/interactions';
import { renderTaskEditor } from '../../../../tests/support/renderTaskEditor';
import { buildNewestOccurrenceQuery } from '../../../queries/taskQueries';

const FRIDAY_NOON = Date.parse('2027-01-08T12:00');
const SATURDAY_EVENING = Date.parse('2027-01-09T18:00');
const DAILY_IN_TOKYO = { frequency: 'daily', interval: 1, weekdays: [], timeZone: 'Asia/Tokyo' };
const DAILY_TASK = buildTask({ deadline: SATURDAY_EVENING, recurrence: DAILY_IN_TOKYO });

beforeEach(() => jest.useFakeTimers({ now: FRIDAY_NOON }));

async function closeSheetWith(buttonLabel) {
  await pressText(buttonLabel);
  await screen.findByText('Save task');
}

describe('Deadline', () => {
  it('takes a shortcut', async () => {
    const { getSavedInput } = await renderTaskEditor({ task: buildTask() });

    await pressText('Deadline');
    await pressText('Tonight');
    await closeSheetWith('Done');
    await pressText('Save task');

    expect(getSavedInput().deadline).toBe(Date.parse('2027-01-08T21:00'));
  });

  it('rejects a new one that passes before Save', async () => {
    await renderTaskEditor({ task: buildTask() });
    await pressText('Deadline');
    await closeSheetWith('Done');

    jest.setSystemTime(SATURDAY_EVENING);
    await pressText('Save task');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'That time has passed. Choose a later one.',
    );
  });

  it('accepts an unchanged one that has passed', async () => {
    const deadline = Date.parse('2027-01-01T18:00');
    const { getSavedInput } = await renderTaskEditor({ task: buildTask({ deadline }) });

    await fillField('Title', 'Dishes');
    await pressText('Save task');

    expect(getSavedInput()).toMatchObject({ title: 'Dishes', deadline });
  });

  it('is required for a repeating task', async () => {
    await renderTaskEditor({ task: DAILY_TASK });

    await pressText('Deadline');
    await closeSheetWith('Remove');

    expect(screen.getByRole('alert')).toHaveTextContent('A repeating task needs a deadline.');
  });
});

describe('Repeat', () => {
  it("starts a series in the device's time zone, due on its next weekday", async () => {
    const { getSavedInput } = await renderTaskEditor({ task: buildTask({ deadline: null }) });

    await pressText('Repeat');
    await pressControl('Saturday', 'checkbox');
    await pressControl('Tuesday', 'checkbox');
    await closeSheetWith('Done');
    await pressText('Save task');

    expect(getSavedInput()).toMatchObject({
      deadline: Date.parse('2027-01-12T18:00'),
      recurrence: { frequency: 'weekly', interval: 1, weekdays: [2], timeZone: 'Europe/Berlin' },
    });
  });

  it('keeps the stored time zone when the interval changes', async () => {
    const { getSavedInput } = await renderTaskEditor({ task: DAILY_TASK });

    await pressText('Repeat');
    await fillField('Days apart', '3');
    await closeSheetWith('Done');
    await pressText('Save task');

    expect(getSavedInput().recurrence).toEqual({ ...DAILY_IN_TOKYO, interval: 3 });
  });

  it('needs at least one weekday', async () => {
    await renderTaskEditor();

    await pressText('Repeat');
    await pressControl('Saturday', 'checkbox');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day.');
    expect(screen.getByText('Done')).toBeDisabled();
  });

  it('ends the series when it is turned off', async () => {
    const { getSavedInput } = await renderTaskEditor({ task: DAILY_TASK });

    await pressText('Repeat');
    await closeSheetWith('Turn off');
    await pressText('Save task');

    expect(getSavedInput().recurrence).toBeNull();
  });

  it('is dropped when the next occurrence appears during the edit', async () => {
    const { getSavedInput, updateStoredTask } = await renderTaskEditor({ task: DAILY_TASK });

    await updateStoredTask({ recurrence: null, nextOccurrenceId: 'second' });
    await pressText('Save task');

    expect(screen.queryByText('Repeat')).toBeNull();
    expect(getSavedInput().recurrence).toBeNull();
  });

  it('points from the first of three occurrences to the third', async () => {
    const task = buildTask({
      id: 'first',
      groupId: 'group-1',
      seriesId: 'first',
      nextOccurrenceId: 'second',
    });
    const { services, navigationActions } = await renderTaskEditor({ task });
    await act(async () =>
      services.database.setQueryResult(buildNewestOccurrenceQuery('group-1', 'first'), [
        buildTask({ id: 'third' }),
      ]),
    );

    await pressText('Open the newest one');

    expect(navigationActions).toMatchObject([
      { payload: { name: 'TaskDetail', params: { taskId: 'third' } } },
    ]);
  });
});
