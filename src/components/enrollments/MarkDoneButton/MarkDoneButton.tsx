import type { ReactElement } from 'react';
import type { EnrollmentTarget } from '../../../hooks/ledger/enrollmentTarget';
import { useRecordCompletion } from '../../../hooks/ledger/useRecordCompletion';
import { GuardedButton } from '../GuardedButton/GuardedButton';

interface MarkDoneButtonProps {
  target: EnrollmentTarget;
  label?: string;
  accessibilityLabel?: string;
}

export function MarkDoneButton({
  target,
  label = 'Mark done',
  accessibilityLabel,
}: MarkDoneButtonProps): ReactElement {
  const recordCompletion = useRecordCompletion(target);
  return (
    <GuardedButton
      label={label}
      accessibilityLabel={accessibilityLabel}
      variant="tint"
      size="small"
      isLoading={recordCompletion.isRunning}
      disabled={!!recordCompletion.disabledReason}
      onPress={recordCompletion.run}
    />
  );
}
