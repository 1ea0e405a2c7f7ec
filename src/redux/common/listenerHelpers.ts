import { addListener } from '@reduxjs/toolkit';
import type { AppDispatch, RootState, ThunkContext } from '../store';

/** For a listener that lives as long as a component. Dispatching it returns the unsubscriber. */
export const addAppListener = addListener.withTypes<RootState, AppDispatch, ThunkContext>();

/** Builds a listener predicate that matches each action that changes the selected value. */
export function matchChange(
  selectValue: (state: RootState) => unknown,
): (action: unknown, state: RootState, previousState: RootState) => boolean {
  return (_action, state, previousState) => selectValue(previousState) !== selectValue(state);
}
