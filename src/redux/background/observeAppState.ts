import { AppState } from 'react-native';
import { appActivated, appBackgrounded, selectIsInForeground } from '../appState/appStateSlice';
import { restartFailedListeners } from '../queryCache/querySubscriptions';
import type { AppThunk } from '../store';

/** Reports the app's state to the store until the session closes. */
export function observeAppState(): AppThunk {
  return (dispatch, getState, { signal }) => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        dispatch(appBackgrounded());
      } else if (appState === 'active') {
        // Firestore needs most of a minute to notice a connection that died in the background. This
        // comes first, so that the work that `appActivated` starts sees no outdated result as live.
        if (!selectIsInForeground(getState())) {
          dispatch(restartFailedListeners());
        }
        dispatch(appActivated());
      }
    });
    signal.addEventListener('abort', () => subscription.remove());

    if (AppState.currentState !== 'background') {
      dispatch(appActivated());
    }
  };
}
