import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler, useState } from 'react';
import { BackHandler, Platform, Text } from 'react-native';
import { TextField } from '../TextField/TextField';
import { UiProviders } from '../UiProviders/UiProviders';
import { BottomSheet } from './BottomSheet';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

function TestSheet({ isVisible = true, onClose = jest.fn(), text = 'Sheet content' }) {
  return (
    <BottomSheet isVisible={isVisible} title="Options" onClose={onClose}>
      <Text>{text}</Text>
    </BottomSheet>
  );
}

it('renders no content while it is not visible', () => {
  render(<TestSheet isVisible={false} />, { wrapper: UiProviders });

  expect(screen.queryByText('Sheet content', INCLUDE_HIDDEN)).toBeNull();
});

it('hides the screen behind it from screen readers', () => {
  render(
    <>
      <Text>Screen content</Text>
      <TestSheet />
    </>,
    { wrapper: UiProviders },
  );

  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
  expect(screen.queryByText('Screen content')).toBeNull();
});

it('hides a sheet that another sheet covers', () => {
  render(
    <>
      <TestSheet text="Lower" />
      <TestSheet text="Upper" />
    </>,
    { wrapper: UiProviders },
  );

  expect(screen.getByText('Upper')).toBeOnTheScreen();
  expect(screen.queryByText('Lower')).toBeNull();
});

it('calls onClose when the backdrop is pressed', () => {
  const onClose = jest.fn();
  render(<TestSheet onClose={onClose} />, { wrapper: UiProviders });

  fireEvent.press(screen.getByTestId('sheet-backdrop', INCLUDE_HIDDEN));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('keeps its last content during the exit transition', () => {
  render(<TestSheet text="Last content" />, { wrapper: UiProviders });

  screen.rerender(<TestSheet isVisible={false} text="" />);

  expect(screen.getByText('Last content', INCLUDE_HIDDEN)).toBeOnTheScreen();
});

it('is removed after its owner unmounts', () => {
  render(<TestSheet />, { wrapper: UiProviders });

  screen.rerender(<Text>Next screen</Text>);
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.queryByText('Sheet content', INCLUDE_HIDDEN)).toBeNull();
  expect(screen.getByText('Next screen')).toBeOnTheScreen();
});

it('never commits stale text to an input whose state is outside the sheet', () => {
  const onCommit = jest.fn();
  function NameSheet() {
    const [name, setName] = useState('Hom');
    return (
      <BottomSheet isVisible title="Create group" onClose={jest.fn()}>
        <Profiler id="field" onRender={onCommit}>
          <TextField label="Name" value={name} onChangeText={setName} />
        </Profiler>
      </BottomSheet>
    );
  }
  render(<NameSheet />, { wrapper: UiProviders });
  const committedValues = new Set();
  onCommit.mockImplementation(() => committedValues.add(screen.getByLabelText('Name').props.value));

  // The native TextInput re-renders itself on every edit. Its Jest mock does not, so the focus
  // event forces that render.
  act(() => {
    fireEvent(screen.getByLabelText('Name'), 'focus');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Home');
  });

  expect(committedValues).toEqual(new Set(['Home']));
});

describe('on Android', () => {
  let platformReplacement;
  beforeEach(() => {
    platformReplacement = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => platformReplacement.restore());

  it('closes only the topmost sheet on the back button', () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const onCloseLower = jest.fn();
    const onCloseUpper = jest.fn();
    render(
      <>
        <TestSheet onClose={onCloseLower} />
        <TestSheet onClose={onCloseUpper} />
      </>,
      { wrapper: UiProviders },
    );
    const [, handleBackPress] = addEventListener.mock.lastCall;

    expect(handleBackPress()).toBe(true);
    expect(onCloseUpper).toHaveBeenCalledTimes(1);
    expect(onCloseLower).not.toHaveBeenCalled();
  });
});

it.each([
  ['blocks', 499, 1],
  ['accepts', 500, 0],
])('%s taps %i ms after it opens', (_, elapsedMs, expectedGuardCount) => {
  render(<TestSheet />, { wrapper: UiProviders });

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(screen.queryAllByTestId('tap-guard')).toHaveLength(expectedGuardCount);
});
