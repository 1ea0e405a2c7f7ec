import { useEffect, useEffectEvent } from 'react';
import type { ActionErrorState } from './useActionError';

/** What a control reads of a command or another action. */
export interface CommandState extends ActionErrorState {
  isRunning: boolean;
  hasLateSuccess?: boolean;
}

/** Calls `onSuccess` when a run of `command` that ended with OUTCOME_UNKNOWN is confirmed. */
export function useLateSuccessEffect(command: CommandState, onSuccess: () => void): void {
  const handleSuccess = useEffectEvent(onSuccess);

  useEffect(() => {
    if (command.hasLateSuccess) {
      handleSuccess();
    }
  }, [command.hasLateSuccess]);
}
