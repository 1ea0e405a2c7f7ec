import { addListener } from '@reduxjs/toolkit';
import type { AppDispatch, AppThunk, RootState, ThunkContext } from '../store';

/** For a listener that lives as long as a component. Dispatching it returns the unsubscriber. */
export const addAppListener = addListener.withTypes<RootState, AppDispatch, ThunkContext>();

/** Builds a listener predicate that matches each action that changes the selected value. */
export function matchChange(
  selectValue: (state: RootState) => unknown,
): (action: unknown, state: RootState, previousState: RootState) => boolean {
  return (_action, state, previousState) => selectValue(previousState) !== selectValue(state);
}

/** Stays pending if the session closes first. */
export function waitForState(isReached: (state: RootState) => boolean): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    new Promise(resolve => {
      if (isReached(getState())) {
        return resolve();
      }
      dispatch(
        addAppListener({
          predicate: (_action, state) => isReached(state),
          effect(_action, { unsubscribe }) {
            unsubscribe();
            resolve();
          },
        }),
      );
    });
}
