import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { getThemeColors } from '../../../theme';
import { AppearanceScreen } from './AppearanceScreen';

it('applies the chosen mode and accent at once', async () => {
  await renderScreen(AppearanceScreen);

  await pressControl('Dark', 'radio');
  await pressControl('Purple', 'radio');

  expect(screen.getByText('Accent color')).toHaveStyle({
    color: getThemeColors('dark', 'purple').primary,
  });
});

it('applies the chosen mode to native dialogs', async () => {
  const { services } = await renderScreen(AppearanceScreen);

  await pressControl('Dark', 'radio');

  expect(services.setNativeAppearance).toHaveBeenLastCalledWith('dark');
});
