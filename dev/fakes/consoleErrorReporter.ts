import type { ErrorReporter } from '../../src/services/errorReporter/ErrorReporter';

export const consoleErrorReporter: ErrorReporter = {
  reportError: (operationName, error) => console.error(`${operationName} failed`, error),
};
