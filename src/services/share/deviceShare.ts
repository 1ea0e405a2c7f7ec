import Share from 'react-native-share';
import { runWithErrorCode } from '../common/runWithErrorCode';
import type { ShareService } from './ShareService';

export const deviceShare: ShareService = {
  async shareText(text) {
    await runWithErrorCode('DEVICE_FAILURE', () =>
      Share.open({ message: text, failOnCancel: false }),
    );
  },
};
