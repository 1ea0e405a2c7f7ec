import type { ReactElement } from 'react';
import type { EnrollmentTarget } from '../../../hooks/ledger/enrollmentTarget';
import { useRecordCompletion } from '../../../hooks/ledger/useRecordCompletion';
import { GuardedButton } from '../GuardedButton/GuardedButton';

interface MarkDoneButtonProps {
  target: EnrollmentTarget;
  accessibilityLabel?: string;
}

export function MarkDoneButton({ target, accessibilityLabel }: MarkDoneButtonProps): ReactElement {
  const recordCompletion = useRecordCompletion(target);
  return (
    <GuardedButton
      label="Mark done"
      accessibilityLabel={accessibilityLabel}
      variant="tint"
      size="small"
      isLoading={recordCompletion.isRunning}
      disabled={!!recordCompletion.disabledReason}
      onPress={recordCompletion.run}
    />
  );
}
