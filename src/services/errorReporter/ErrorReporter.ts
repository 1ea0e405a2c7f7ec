export interface ErrorReporter {
  /** Records an error that the app survives. `operationName` is a constant, never user text. */
  reportError(operationName: string, error: unknown): void;
  /** Also applies to native crashes, and lasts through a restart. */
  setEnabled(isEnabled: boolean): void;
}
