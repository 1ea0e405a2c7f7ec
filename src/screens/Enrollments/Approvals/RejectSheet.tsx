import {
  MAX_REJECT_REASON_LENGTH,
  rejectEnrollmentSchema,
  type SubmittedEnrollment,
} from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { SaveErrorNotice } from '../../../components/forms/SaveErrorNotice/SaveErrorNotice';
import { BottomSheet } from '../../../components/ui/BottomSheet/BottomSheet';
import { Button } from '../../../components/ui/Button/Button';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet/ConfirmSheet';
import { Notice } from '../../../components/ui/Notice/Notice';
import { FormTextField } from '../../../components/ui/TextField/FormTextField';
import { describeError } from '../../../errors/errorMessages';
import { createSchemaResolver } from '../../../forms/createSchemaResolver';
import { useCommand } from '../../../hooks/actions/useCommand';
import { useLateSuccessEffect } from '../../../hooks/actions/useLateSuccessEffect';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';
import type { MemberIdentity } from '../../../hooks/groups/useMembers';
import { showToast } from '../../../toast/showToast';
import { QuickReasons } from './QuickReasons';

interface RejectSheetProps {
  /** As it was when the sheet opened, so that a newer submission is never rejected unseen. */
  enrollment: SubmittedEnrollment;
  /** False once this submission is decided, retracted or replaced by a newer one. */
  isPending: boolean;
  tasker: MemberIdentity;
  onClose(): void;
}

export function RejectSheet({
  enrollment,
  isPending,
  tasker,
  onClose,
}: RejectSheetProps): ReactElement {
  const { groupId, taskId, userId, submissionNumber, submission } = enrollment;
  const rejection = useCommand('rejectEnrollment', { errorDisplay: 'inline' });
  const offlineReason = useOfflineReason();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const form = useForm({
    resolver: createSchemaResolver(rejectEnrollmentSchema),
    defaultValues: { groupId, taskId, userId, submissionNumber, reason: '' },
  });
  const reason = form.watch('reason');
  const isOutcomeUnknown = rejection.error?.code === 'OUTCOME_UNKNOWN';
  // The listener can report this sheet's own rejection before its reply arrives.
  const isStale = !isPending && !rejection.isRunning && !isOutcomeUnknown;
  const disabledReason = isStale ? describeError({ code: 'STALE_SUBMISSION' }) : offlineReason;
  const isFormerMember = tasker.colorIndex === null;
  useLateSuccessEffect(rejection, onClose);

  const rejectSubmission = form.handleSubmit(async input => {
    const outcome = await rejection.run(input);
    if (outcome.isSuccess) {
      onClose();
      showToast({
        tone: 'info',
        title: isFormerMember ? 'Rejected' : `Sent back to ${tasker.name}`,
      });
    }
  });

  function requestClose(): void {
    if (isStale || isOutcomeUnknown || reason.trim() === '') {
      onClose();
    } else if (!rejection.isRunning) {
      setIsDiscarding(true);
    }
  }

  return (
    <>
      <BottomSheet
        isVisible
        title="What needs another try?"
        subtitle={
          isFormerMember
            ? `They have left the group, so this ends their work on “${submission.taskTitle}” without stars.`
            : `${tasker.name} keeps their progress on “${submission.taskTitle}” and can submit again.`
        }
        onClose={requestClose}
        footer={
          <>
            {disabledReason && !isOutcomeUnknown ? (
              <Notice tone="danger" text={disabledReason} />
            ) : (
              rejection.error && <SaveErrorNotice groupId={groupId} error={rejection.error} />
            )}
            <Button
              label="Reject"
              variant="danger"
              isLoading={rejection.isRunning}
              disabled={!!disabledReason}
              onPress={rejectSubmission}
            />
          </>
        }
      >
        <FormTextField
          control={form.control}
          name="reason"
          label="Reason"
          multiline
          characterLimit={MAX_REJECT_REASON_LENGTH}
        />
        <QuickReasons
          reason={reason}
          hasPhotos={submission.photos.length > 0}
          onChange={text => form.setValue('reason', text, { shouldValidate: text !== '' })}
        />
      </BottomSheet>
      <ConfirmSheet
        isVisible={isDiscarding}
        title="Discard this reason?"
        message="It hasn't been sent."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onClose}
        onClose={() => setIsDiscarding(false)}
      />
    </>
  );
}
