import { notificationAsync, selectionAsync } from 'expo-haptics';
import { deviceHaptics } from './deviceHaptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

it("maps success to the system's success notification", async () => {
  await deviceHaptics.playFeedback('success');

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

it("maps selection to the system's selection change", async () => {
  await deviceHaptics.playFeedback('selection');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
