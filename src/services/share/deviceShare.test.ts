import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { deviceShare } from './deviceShare';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/cache' },
    exists: jest.fn(async () => true),
    unlink: jest.fn(),
    mkdir: jest.fn(),
    writeFile: jest.fn(),
    appendFile: jest.fn(),
  },
}));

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

it('shares a file by its percent-encoded URL', async () => {
  const file = await deviceShare.createFile('Küche 2027.csv', 'text/csv');

  await file.share();

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/shared-files/K%C3%BCche%202027.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

it('deletes the previous file when it creates one', async () => {
  await deviceShare.createFile('Home.csv', 'text/csv');

  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/shared-files');
});

it('rejects with DEVICE_FAILURE when appending fails', async () => {
  const file = await deviceShare.createFile('Home.csv', 'text/csv');
  BlobUtil.fs.appendFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(file.appendText('a,b')).rejects.toHaveProperty('code', 'DEVICE_FAILURE');
});
