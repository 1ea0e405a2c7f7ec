import type { ErrorReporter } from '../../src/services/errorReporter/ErrorReporter';

export const consoleErrorReporter: ErrorReporter = {
  reportError: (operationName, error) => console.error(`${operationName} failed`, error),
  // The console sends nothing, so it also shows the errors of a child's session.
  setEnabled: () => undefined,
};
