import { screen } from '@testing-library/react-native';
import { buildTask } from '../../../../tests/support/buildTask';
import { fillField, pressControl, pressText } from '../../../../tests/support/interactions';
import { renderTaskEditor } from '../../../../tests/support/renderTaskEditor';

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

describe('When', () => {
  it("starts a daily series today, in the group's zone and only on the day", async () => {
    const { getSavedInput } = await renderTaskEditor({ task: buildTask() });

    await pressText('Daily');
    await pressText('Save task');

    expect(getSavedInput()).toMatchObject({
      deadline: Date.parse('2027-01-08T18:00'),
      recurrence: { frequency: 'daily', interval: 1, timeZone: 'Europe/Berlin' },
      isDueDayOnly: true,
    });
  });

  it("moves a weekly series to a changed deadline's weekday", async () => {
    await renderTaskEditor();
    await pressText('Weekly');

    await pressText('Deadline');
    await pressText('Weekend');
    await closeSheetWith('Done');

    expect(screen.getByText('Every Sunday')).toBeOnTheScreen();
  });

  it('starts a custom series on its next weekday', async () => {
    const { getSavedInput } = await renderTaskEditor({ task: buildTask() });

    await pressText('More');
    await pressControl('Friday', 'checkbox');
    await pressControl('Tuesday', 'checkbox');
    await closeSheetWith('Done');
    await pressText('Save task');

    expect(getSavedInput()).toMatchObject({
      deadline: Date.parse('2027-01-12T18:00'),
      recurrence: { frequency: 'weekly', weekdays: [2] },
    });
  });

  it('keeps the stored time zone when the interval changes', async () => {
    const { getSavedInput } = await renderTaskEditor({ task: DAILY_TASK });

    await pressText('More');
    await fillField('Days apart', '3');
    await closeSheetWith('Done');
    await pressText('Save task');
    await pressText('This and future ones');

    expect(getSavedInput().recurrence).toEqual({ ...DAILY_IN_TOKYO, interval: 3 });
  });

  it('needs at least one weekday', async () => {
    await renderTaskEditor();

    await pressText('More');
    await pressControl('Friday', 'checkbox');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day.');
    expect(screen.getByText('Done')).toBeDisabled();
  });
});

describe('the scope of an edit', () => {
  it.each([
    ['This one', 'occurrence'],
    ['This and future ones', 'series'],
  ])('sends "%s" as scope=%s', async (label, expectedScope) => {
    const { getSavedInput } = await renderTaskEditor({ task: DAILY_TASK });
    await fillField('Stars', '5');

    await pressText('Save task');
    await pressText(label);

    expect(getSavedInput()).toMatchObject({ stars: 5, scope: expectedScope });
  });

  it('cannot be one occurrence when the recurrence has changed', async () => {
    await renderTaskEditor({ task: DAILY_TASK });

    await pressText('Once');
    await pressText('Save task');

    expect(screen.getByText('This one')).toBeDisabled();
  });

  it('can be one occurrence of a weekly series that moves to another weekday', async () => {
    const recurrence = {
      frequency: 'weekly',
      interval: 1,
      weekdays: [6],
      timeZone: 'Europe/Berlin',
    };
    await renderTaskEditor({ task: { ...DAILY_TASK, recurrence } });
    await pressText('Deadline');
    await pressText('Tonight');
    await closeSheetWith('Done');

    await pressText('Save task');

    expect(screen.getByText('This one')).toBeEnabled();
  });
});
