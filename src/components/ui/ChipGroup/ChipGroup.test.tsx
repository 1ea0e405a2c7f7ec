import { fireEvent, render, screen } from '@testing-library/react-native';
import { ChipGroup } from './ChipGroup';

const OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'done', label: 'Done' },
];

it('checks only the option that matches value', () => {
  render(<ChipGroup label="Filter" options={OPTIONS} value="done" onChange={jest.fn()} />);

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Done');
});

it('reports the value of the pressed option', () => {
  const onChange = jest.fn();
  render(<ChipGroup label="Filter" options={OPTIONS} value="open" onChange={onChange} />);

  fireEvent.press(screen.getByRole('radio', { name: 'Done' }));

  expect(onChange).toHaveBeenCalledWith('done');
});
