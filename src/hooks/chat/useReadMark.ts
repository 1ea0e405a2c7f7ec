import { useIsFocused } from '@react-navigation/native';
import type { Message } from '@tallystar/domain';
import { useEffect } from 'react';
import { channelRead } from '../../redux/chat/channelsSlice';
import { useAppDispatch } from '../common/storeHooks';
import { useIsInForeground } from '../common/useIsInForeground';

/** Marks a channel as read up to `message`, while the user can see the screen. */
export function useReadMark(message: Message | undefined): void {
  const dispatch = useAppDispatch();
  const isInForeground = useIsInForeground();
  const isVisible = useIsFocused() && isInForeground;

  useEffect(() => {
    if (message && isVisible) {
      const { groupId, channelId, sentAt } = message;
      dispatch(channelRead({ groupId, channelId, sentAt }));
    }
  }, [dispatch, isVisible, message]);
}
