import { useIsFocused } from '@react-navigation/native';
import type { Message } from '@tallystar/domain';
import { useEffect } from 'react';
import { selectReceivedTime } from '../../redux/chat/chatSelectors';
import { markChannelRead } from '../../redux/chat/markChannelRead';
import { reportFailures } from '../../services/errorReporter/reportFailures';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';
import { useIsInForeground } from '../common/useIsInForeground';
import { useServices } from '../common/useServices';

/** Marks a channel as read up to `message`, while the user can see the screen. */
export function useReadMark(message: Message | undefined): void {
  const dispatch = useAppDispatch();
  const { errorReporter } = useServices();
  const isInForeground = useIsInForeground();
  const isVisible = useIsFocused() && isInForeground;
  // The channel's listener can answer before the group's, which finds the first unread message.
  const isReceived = useAppSelector(
    state => !!message && message.sentAt <= selectReceivedTime(state, message.groupId),
  );

  useEffect(() => {
    if (message && isVisible && isReceived) {
      void reportFailures(errorReporter, 'markChannelRead', [dispatch(markChannelRead(message))]);
    }
  }, [dispatch, errorReporter, isReceived, isVisible, message]);
}
