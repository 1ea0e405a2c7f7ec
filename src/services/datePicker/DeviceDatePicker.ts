import { Platform } from 'react-native';
import { AndroidDatePicker } from './AndroidDatePicker';
import type { DatePicker } from './DatePicker';
import { IosDatePicker } from './IosDatePicker';

export const DeviceDatePicker: DatePicker =
  Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
