import { fireEvent, render, screen } from '@testing-library/react-native';
import { NumberStepper } from './NumberStepper';

function renderStepper(value) {
  const onChange = jest.fn();
  render(
    <NumberStepper label="Stars" min={1} max={1000} step={5} value={value} onChange={onChange} />,
  );
  return onChange;
}

describe('with min=1, max=1000 and step=5', () => {
  it.each([
    ['Increase', '20', '25'],
    ['Increase', '1', '5'],
    ['Increase', '', '5'],
    ['Increase', 'abc', '5'],
    ['Decrease', '22', '20'],
    ['Decrease', '5', '1'],
    ['Decrease', '1,000', '995'],
    ['Decrease', '5000', '1000'],
  ])('%s changes "%s" to "%s"', (direction, value, expectedValue) => {
    const onChange = renderStepper(value);

    fireEvent.press(screen.getByRole('button', { name: `${direction} Stars` }));

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });

  it.each([
    ['Decrease', '1'],
    ['Increase', '1000'],
  ])('disables %s at %s', (direction, value) => {
    renderStepper(value);

    expect(screen.getByRole('button', { name: `${direction} Stars` })).toBeDisabled();
  });

  it('does not clamp typed text', () => {
    const onChange = renderStepper('20');

    fireEvent.changeText(screen.getByLabelText('Stars'), '2000');

    expect(onChange).toHaveBeenCalledWith('2000');
  });
});
