import { DomainError, isTransientError } from '@tallystar/domain';
import { convertToDomainError } from '../../errors/convertToDomainError';
import { createClientId } from '../../services/common/createClientId';
import { reportFailures } from '../../services/errorReporter/reportFailures';
import { getRetryDelayMs } from '../common/timers';
import { selectIsOnline } from '../session/sessionSlice';
import type { AppThunk, RootState } from '../store';
import {
  selectStarTransfers,
  transferAdded,
  transferRemoved,
  transferUpdated,
  type StarTransfer,
  type StarTransferRequest,
} from './starTransfersSlice';

export type TransferOutcome =
  | { status: 'succeeded' }
  | { status: 'failed'; error: DomainError }
  /** No definite reply. The transfer is retried with the same `requestId` until there is one. */
  | { status: 'unconfirmed' }
  /** The subject already has an unresolved transfer, so nothing was sent. */
  | { status: 'ignored' };

export function selectUnresolvedTransfer(
  state: RootState,
  subjectId: string,
): StarTransfer | undefined {
  return selectStarTransfers(state).find(
    transfer => transfer.subjectId === subjectId && transfer.status !== 'resolved',
  );
}

function sendTransfer({
  id,
  name,
  input,
  failureCount,
}: StarTransfer): AppThunk<Promise<TransferOutcome>> {
  return async (dispatch, _getState, { services, startTimer }) => {
    const error = await services.commands
      .runCommand(name, input, id)
      .then(() => null, convertToDomainError);
    if (isTransientError(error)) {
      dispatch(
        transferUpdated({ id, changes: { status: 'unconfirmed', failureCount: failureCount + 1 } }),
      );
      startTimer(getRetryDelayMs(failureCount + 1), () => dispatch(retryTransfer(id)));
      return { status: 'unconfirmed' };
    }
    return error ? { status: 'failed', error } : { status: 'succeeded' };
  };
}

function retryTransfer(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, storage }) => {
    const transfer = getState().starTransfers.entities[id];
    if (transfer?.status !== 'unconfirmed' || !selectIsOnline(getState())) {
      return;
    }
    dispatch(transferUpdated({ id, changes: { status: 'retrying' } }));
    const outcome = await dispatch(sendTransfer(transfer));
    if (outcome.status !== 'unconfirmed') {
      const error =
        outcome.status === 'failed'
          ? { code: outcome.error.code, details: outcome.error.details }
          : null;
      const changes = { status: 'resolved', error } as const;
      // A record that stays `unconfirmed` is resolved again after a restart.
      await reportFailures(services.errorReporter, 'saveTransfer', [
        storage.starTransfers.saveRecord({ ...transfer, ...changes }),
      ]);
      dispatch(transferUpdated({ id, changes }));
    }
  };
}

/** For a transfer whose outcome the user is told. Never rejects. */
export function removeTransfer(id: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, storage }) => {
    await reportFailures(services.errorReporter, 'deleteTransfer', [
      storage.starTransfers.deleteRecord(id),
    ]);
    dispatch(transferRemoved(id));
  };
}

export function retryUnconfirmedTransfers(): AppThunk {
  return (dispatch, getState) => {
    for (const { id } of selectStarTransfers(getState())) {
      void dispatch(retryTransfer(id));
    }
  };
}

/** Stores the `requestId` before sending, so the outcome can be learned after a restart. */
export function startStarTransfer(
  request: StarTransferRequest,
): AppThunk<Promise<TransferOutcome>> {
  return async (dispatch, getState, { storage }) => {
    if (selectUnresolvedTransfer(getState(), request.subjectId)) {
      return { status: 'ignored' };
    }
    if (!selectIsOnline(getState())) {
      return {
        status: 'failed',
        error: new DomainError('OFFLINE', `${request.name} requires a connection`),
      };
    }

    const transfer: StarTransfer = {
      ...request,
      id: createClientId(),
      status: 'sending',
      failureCount: 0,
      error: null,
    };
    dispatch(transferAdded(transfer));
    try {
      await storage.starTransfers.saveRecord({ ...transfer, status: 'unconfirmed' });
    } catch (error) {
      dispatch(transferRemoved(transfer.id));
      return { status: 'failed', error: convertToDomainError(error) };
    }

    const outcome = await dispatch(sendTransfer(transfer));
    if (outcome.status !== 'unconfirmed') {
      await dispatch(removeTransfer(transfer.id));
    }
    return outcome;
  };
}
