import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const MINIMUM = new Date('2027-03-01T14:00');
const VALUE = new Date('2027-03-05T18:00');

const props = {
  mode: 'datetime',
  value: VALUE.getTime(),
  minimum: MINIMUM.getTime(),
  accessibilityLabel: 'Deadline',
  accentColor: '#34D399',
  isDark: true,
  onChange: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  it('shows an inline picker with the minimum and the theme', () => {
    render(<IosDatePicker {...props} />);

    expect(DateTimePicker.mock.lastCall[0]).toMatchObject({
      display: 'inline',
      mode: 'datetime',
      value: VALUE,
      minimumDate: MINIMUM,
      accentColor: '#34D399',
      themeVariant: 'dark',
    });
  });

  it('reports a selection in epoch milliseconds', () => {
    render(<IosDatePicker {...props} />);

    DateTimePicker.mock.lastCall[0].onValueChange({}, new Date('2027-03-09T08:30'));

    expect(props.onChange).toHaveBeenCalledWith(Date.parse('2027-03-09T08:30'));
  });
});

describe('on Android', () => {
  function pressField(name) {
    fireEvent.press(screen.getByRole('button', { name }));
  }

  function getLastDialog() {
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  it('offers only the time in time mode', () => {
    render(<AndroidDatePicker {...props} mode="time" />);

    expect(screen.getByRole('button')).toHaveAccessibleName('Deadline, time');
  });

  it('opens the date dialog with the value and the minimum', () => {
    render(<AndroidDatePicker {...props} />);

    pressField('Deadline, date');

    expect(getLastDialog()).toMatchObject({ mode: 'date', value: VALUE, minimumDate: MINIMUM });
  });

  it('continues from the date dialog to the time dialog on the picked day', () => {
    render(<AndroidDatePicker {...props} />);
    pressField('Deadline, date');

    getLastDialog().onValueChange({}, new Date('2027-03-09T18:00'));

    expect(getLastDialog()).toMatchObject({ mode: 'time', value: new Date('2027-03-09T18:00') });
  });

  it('asks for no time in date mode', () => {
    render(<AndroidDatePicker {...props} mode="date" />);
    pressField('Deadline, date');

    getLastDialog().onValueChange({}, new Date('2027-03-09T18:00'));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('button', { name: 'Deadline, time' })).toBeNull();
  });

  it('reports a selection in epoch milliseconds', () => {
    render(<AndroidDatePicker {...props} />);
    pressField('Deadline, time');

    getLastDialog().onValueChange({}, new Date('2027-03-05T08:30'));

    expect(props.onChange).toHaveBeenCalledWith(Date.parse('2027-03-05T08:30'));
  });

  it('raises 09:00 to the minimum of 14:00 on the same day', () => {
    render(<AndroidDatePicker {...props} />);
    pressField('Deadline, time');

    getLastDialog().onValueChange({}, new Date('2027-03-01T09:00'));

    expect(props.onChange).toHaveBeenCalledWith(Date.parse('2027-03-01T14:00'));
  });
});
