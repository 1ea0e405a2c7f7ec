import type { AppBuild } from '@tallystar/domain';
import { nativeBuildVersion } from 'expo-application';
import { Platform } from 'react-native';

export const deviceAppBuild: AppBuild = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  buildNumber: Number(nativeBuildVersion),
};
