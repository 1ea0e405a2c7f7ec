import { useEffect, useRef } from 'react';
import { restartFailedListeners } from '../../redux/queryCache/querySubscriptions';
import { useAppDispatch } from '../storeHooks';
import { useIsInForeground } from '../useIsInForeground';

/** Firestore needs most of a minute to notice a connection that died in the background. */
export function useForegroundReconnect(): void {
  const dispatch = useAppDispatch();
  const isInForeground = useIsInForeground();
  const wasInForegroundRef = useRef(isInForeground);

  useEffect(() => {
    if (isInForeground && !wasInForegroundRef.current) {
      dispatch(restartFailedListeners());
    }
    wasInForegroundRef.current = isInForeground;
  }, [dispatch, isInForeground]);
}
