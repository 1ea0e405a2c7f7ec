import { DomainError } from '@tallystar/domain';
import type { ErrorReporter } from './ErrorReporter';

/** The native module in `modules/crash-reporting`. */
export interface CrashReportingModule {
  recordError(title: string, stackFrames: string[]): void;
  setEnabled(isEnabled: boolean): void;
}

function getErrorName(error: unknown): string {
  if (error instanceof DomainError) {
    return error.code;
  }
  return error instanceof Error ? error.name : typeof error;
}

/** A stack starts with the message, which can span several lines. */
function listStackFrames({ message, stack = '' }: Error): string[] {
  return stack
    .split('\n')
    .slice(message.split('\n').length)
    .map(line => line.trim());
}

/** Omits each error's message, which can contain user text or a token. */
export function createCrashlyticsReporter(nativeModule: CrashReportingModule): ErrorReporter {
  return {
    reportError: (operationName, error) =>
      nativeModule.recordError(
        `${operationName}: ${getErrorName(error)}`,
        error instanceof Error ? listStackFrames(error) : [],
      ),
    setEnabled: isEnabled => nativeModule.setEnabled(isEnabled),
  };
}
