import Share from 'react-native-share';
import { deviceShare } from './deviceShare';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

it('opens a share sheet whose dismissal is not an error', async () => {
  await deviceShare.shareText('Join Home with K7MQ2XPD');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'Join Home with K7MQ2XPD',
    failOnCancel: false,
  });
});

it('rejects with DEVICE_FAILURE when the sheet cannot open', async () => {
  Share.open.mockRejectedValueOnce(new Error('No activity found'));

  await expect(deviceShare.shareText('K7MQ2XPD')).rejects.toHaveProperty('code', 'DEVICE_FAILURE');
});
