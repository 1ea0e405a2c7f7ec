import { addListener, type UnknownAction } from '@reduxjs/toolkit';
import type { AppDispatch, AppThunk, RootState, ThunkContext } from '../store';

/** For a listener that lives as long as a component. Dispatching it returns the unsubscriber. */
export const addAppListener = addListener.withTypes<RootState, AppDispatch, ThunkContext>();

/** Builds a listener predicate that matches each action that changes the selected value. */
export function matchChange(
  selectValue: (state: RootState) => unknown,
): (action: unknown, state: RootState, previousState: RootState) => boolean {
  return (_action, state, previousState) => selectValue(previousState) !== selectValue(state);
}

/** Resolves to the next action that matches. It stays pending if the session closes first. */
export function waitForAction(
  isMatch: (action: UnknownAction, state: RootState) => boolean,
): AppThunk<Promise<UnknownAction>> {
  return dispatch =>
    new Promise(resolve => {
      dispatch(
        addAppListener({
          predicate: isMatch,
          effect(action, { unsubscribe }) {
            unsubscribe();
            resolve(action);
          },
        }),
      );
    });
}

export function waitForState(isReached: (state: RootState) => boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!isReached(getState())) {
      await dispatch(waitForAction((_action, state) => isReached(state)));
    }
  };
}
