import { fireEvent, render, screen } from '@testing-library/react-native';
import { UiProviders } from '../UiProviders/UiProviders';
import { ConfirmSheet } from './ConfirmSheet';

function renderSheet(props = {}) {
  const callbacks = { onConfirm: jest.fn(), onClose: jest.fn() };
  render(
    <ConfirmSheet
      isVisible
      title="Archive reward?"
      message="35 stars return to 2 members."
      confirmLabel="Archive"
      {...callbacks}
      {...props}
    />,
    { wrapper: UiProviders },
  );
  return callbacks;
}

it('confirms without closing', () => {
  const { onConfirm, onClose } = renderSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Archive' }));

  expect(onConfirm).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});

it.each(['Close', 'Cancel'])('ignores %s while loading', name => {
  const { onClose } = renderSheet({ isLoading: true });

  fireEvent.press(screen.getByRole('button', { name }));

  expect(onClose).not.toHaveBeenCalled();
});

it('shows the error as an alert', () => {
  renderSheet({ error: 'You are offline.' });

  expect(screen.getByRole('alert')).toHaveTextContent('You are offline.');
});
