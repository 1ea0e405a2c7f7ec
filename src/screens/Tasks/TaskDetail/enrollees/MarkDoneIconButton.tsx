import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../../components/ui/IconButton/IconButton';
import { TAP_GUARD_DURATION_MS, TapGuard } from '../../../../components/ui/TapGuard/TapGuard';
import type { EnrollmentTarget } from '../../../../hooks/ledger/enrollmentTarget';
import { useRecordCompletion } from '../../../../hooks/ledger/useRecordCompletion';
import { useHasRecentlyChanged } from '../../../../hooks/ui/useHasRecentlyChanged';

interface MarkDoneIconButtonProps {
  target: EnrollmentTarget;
  accessibilityLabel: string;
}

/** A `MarkDoneButton` for a row that is too narrow for its label. */
export function MarkDoneIconButton({
  target,
  accessibilityLabel,
}: MarkDoneIconButtonProps): ReactElement {
  const recordCompletion = useRecordCompletion(target);
  const isNew = useHasRecentlyChanged(null, TAP_GUARD_DURATION_MS, { includesMount: true });
  return (
    <View>
      <IconButton
        icon={Check}
        label={accessibilityLabel}
        variant="subtle"
        isLoading={recordCompletion.isRunning}
        disabled={!!recordCompletion.disabledReason}
        onPress={recordCompletion.run}
      />
      <TapGuard isActive={isNew} />
    </View>
  );
}
