import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { DateSheet } from './DateSheet';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T12:00') }));

async function renderSheet(props) {
  const onConfirm = jest.fn();
  await renderScreen(() => (
    <DateSheet
      isVisible
      title="Deadline"
      mode="datetime"
      value={null}
      onConfirm={onConfirm}
      onClose={jest.fn()}
      {...props}
    />
  ));
  return onConfirm;
}

const pickTime = text => fireEvent.changeText(screen.getAllByLabelText('Deadline').at(-1), text);
const pressDone = () => fireEvent.press(screen.getByText('Done'));

it('proposes tomorrow evening instead of a value that has passed', async () => {
  const onConfirm = await renderSheet({ value: Date.parse('2027-01-01T09:00') });

  pressDone();

  expect(onConfirm).toHaveBeenCalledWith(Date.parse('2027-01-09T18:00'));
});

it('rejects a time that has passed', async () => {
  const onConfirm = await renderSheet();

  pickTime('2027-01-08T11:59');
  pressDone();

  expect(screen.getByText('Choose a time that has not passed.')).toBeOnTheScreen();
  expect(onConfirm).not.toHaveBeenCalled();
});

it('confirms today as the end of the day in date mode', async () => {
  const onConfirm = await renderSheet({ mode: 'date' });

  pickTime('2027-01-08T00:00');
  pressDone();

  expect(onConfirm).toHaveBeenCalledWith(Date.parse('2027-01-08T23:59:59.999'));
});

it('shows only the first of two shortcuts with the same time', async () => {
  const value = Date.parse('2027-01-09T18:00');

  await renderSheet({
    shortcuts: [
      { label: 'Tomorrow', value },
      { label: 'Weekend', value },
    ],
  });

  expect(screen.getByRole('radio')).toHaveAccessibleName('Tomorrow');
});
