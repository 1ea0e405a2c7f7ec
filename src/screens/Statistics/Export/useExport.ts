import type { ExportGroupDataInput } from '@tallystar/domain';
import { useCallback, useEffect, useRef, useState } from 'react';
import { describeError } from '../../../errors/errorMessages';
import { useServices } from '../../../hooks/common/useServices';
import { captureError } from '../../../services/errorReporter/captureError';
import { writeExportFile } from './writeExportFile';

export type ExportState =
  | { status: 'idle' }
  | { status: 'running' | 'finished'; rowCount: number }
  | { status: 'failed'; errorMessage: string };

interface ExportAction {
  state: ExportState;
  /** Opens the share sheet, unless the export has no rows. */
  start(): Promise<void>;
  cancel(): void;
}

export function useExport(input: ExportGroupDataInput): ExportAction {
  const services = useServices();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  const cancel = useCallback(() => {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }, []);

  // An export, and its result on screen, end when the input changes or the screen closes.
  useEffect(() => cancel, [cancel, input.groupId, input.dataset, input.startAt, input.endAt]);

  async function startExport(): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    function reportState(nextState: ExportState): void {
      if (!signal.aborted) {
        setState(nextState);
      }
    }

    reportState({ status: 'running', rowCount: 0 });
    try {
      const result = await writeExportFile(services, input, {
        signal,
        onProgress: rowCount => reportState({ status: 'running', rowCount }),
      });
      if (result && !signal.aborted) {
        reportState({ status: 'finished', rowCount: result.rowCount });
        if (result.rowCount > 0) {
          await result.file.share();
        }
      }
    } catch (cause) {
      const error = captureError(services.errorReporter, 'exportGroupData', cause);
      reportState({ status: 'failed', errorMessage: describeError(error) });
    }
  }

  return { state, start: startExport, cancel };
}
