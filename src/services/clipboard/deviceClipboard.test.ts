import Clipboard from '@react-native-clipboard/clipboard';
import { deviceClipboard } from './deviceClipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

it('writes the text to the system clipboard', async () => {
  await deviceClipboard.copyText('K7MQ2XPD');

  expect(Clipboard.setString).toHaveBeenCalledWith('K7MQ2XPD');
});
