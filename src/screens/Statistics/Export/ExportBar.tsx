import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { BottomActionBar } from '../../../components/ui/BottomActionBar/BottomActionBar';
import { Button } from '../../../components/ui/Button/Button';
import { Notice } from '../../../components/ui/Notice/Notice';
import { formatCount } from '../../../format';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';
import type { ExportState } from './useExport';

interface ExportBarProps {
  state: ExportState;
  onStart(): void;
  onCancel(): void;
}

function describeProgress(state: ExportState): string | null {
  if (state.status === 'running') {
    return state.rowCount === 0
      ? 'Preparing your file…'
      : `${formatCount(state.rowCount, 'row')} so far…`;
  }
  if (state.status === 'finished') {
    return state.rowCount === 0
      ? 'Nothing to export for these dates.'
      : `Exported ${formatCount(state.rowCount, 'row')}.`;
  }
  return null;
}

export function ExportBar({ state, onStart, onCancel }: ExportBarProps): ReactElement {
  const offlineReason = useOfflineReason();
  const isRunning = state.status === 'running';
  return (
    <BottomActionBar hint={offlineReason ?? describeProgress(state)}>
      {state.status === 'failed' && <Notice tone="danger" text={state.errorMessage} />}
      {isRunning && <Button label="Cancel" variant="outline" onPress={onCancel} />}
      <Button
        icon={Share}
        label="Export CSV"
        isLoading={isRunning}
        disabled={!!offlineReason}
        onPress={onStart}
      />
    </BottomActionBar>
  );
}
