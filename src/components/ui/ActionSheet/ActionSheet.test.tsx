import { fireEvent, render, screen } from '@testing-library/react-native';
import Archive from 'lucide-react-native/icons/archive';
import { UiProviders } from '../UiProviders/UiProviders';
import { ActionSheet } from './ActionSheet';

function pressAction({ disabledReason } = {}) {
  const calls = [];
  const action = {
    label: 'Archive',
    icon: Archive,
    disabledReason,
    onPress: () => calls.push('onPress'),
  };
  render(
    <ActionSheet isVisible title="Task" actions={[action]} onClose={() => calls.push('onClose')} />,
    { wrapper: UiProviders },
  );
  fireEvent.press(screen.getByRole('button', { name: 'Archive' }));
  return calls;
}

it('closes before running the action, so that the action can open another sheet', () => {
  expect(pressAction()).toEqual(['onClose', 'onPress']);
});

it('ignores a disabled action', () => {
  expect(pressAction({ disabledReason: 'Offline' })).toEqual([]);
});
