import type { EnrollmentCommandName, Task } from '@tallystar/domain';
import { enqueueEnrollmentCommand } from '../../redux/outbox/enqueueEnrollmentCommand';
import { isEntryPending } from '../../redux/outbox/outboxEntry';
import { selectLatestEnrollmentEntry } from '../../redux/outbox/outboxSelectors';
import { useAppSelector } from '../common/storeHooks';
import { useOutboxDispatch } from './useOutboxDispatch';

/** Each action shows at once, works offline, and resolves to whether it is stored on the device. */
interface EnrollmentActions {
  enroll(): Promise<boolean>;
  leave(): Promise<boolean>;
  submit(): Promise<boolean>;
  complete(): Promise<boolean>;
  retract(): Promise<boolean>;
  /** The newest command that the server has not confirmed. */
  pendingCommand: EnrollmentCommandName | null;
}

export function useEnrollmentActions(
  task: Pick<Task, 'groupId' | 'id' | 'title'>,
): EnrollmentActions {
  const dispatchToOutbox = useOutboxDispatch();
  const pendingCommand = useAppSelector(state => {
    const entry = selectLatestEnrollmentEntry(state, task.id);
    return entry && isEntryPending(entry) ? entry.content.request.name : null;
  });

  return {
    enroll: () => dispatchToOutbox(enqueueEnrollmentCommand('enrollInTask', task)),
    leave: () => dispatchToOutbox(enqueueEnrollmentCommand('withdrawEnrollment', task)),
    submit: () => dispatchToOutbox(enqueueEnrollmentCommand('submitEnrollment', task)),
    complete: () => dispatchToOutbox(enqueueEnrollmentCommand('completeTask', task)),
    retract: () => dispatchToOutbox(enqueueEnrollmentCommand('retractSubmission', task)),
    pendingCommand,
  };
}
