import { useEffect } from 'react';
import { AppState } from 'react-native';
import { restartFailedListeners } from '../../redux/queryCache/querySubscriptions';
import { useAppDispatch } from '../common/storeHooks';

/** Firestore needs most of a minute to notice a connection that died in the background. */
export function useForegroundReconnect(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    let wasInBackground = AppState.currentState === 'background';
    // Dispatches within the event, so that other work that it starts sees no outdated result as live.
    const subscription = AppState.addEventListener('change', appState => {
      if (wasInBackground && appState !== 'background') {
        dispatch(restartFailedListeners());
      }
      wasInBackground = appState === 'background';
    });
    return () => subscription.remove();
  }, [dispatch]);
}
