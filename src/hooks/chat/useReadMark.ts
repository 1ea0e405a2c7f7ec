import { useIsFocused } from '@react-navigation/native';
import type { Message } from '@tallystar/domain';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { channelRead } from '../../redux/slices/channelsSlice';
import { useAppDispatch } from '../storeHooks';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Marks a channel as read up to `message`, while the user can see the screen. */
export function useReadMark(message: Message | undefined): void {
  const dispatch = useAppDispatch();
  // Android keeps listeners running in the background.
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const isVisible = useIsFocused() && appState !== 'background';

  useEffect(() => {
    if (message && isVisible) {
      const { groupId, channelId, sentAt } = message;
      dispatch(channelRead({ groupId, channelId, sentAt }));
    }
  }, [dispatch, isVisible, message]);
}
