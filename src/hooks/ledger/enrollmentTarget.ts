import type { EnrollmentInput } from '@tallystar/domain';

/** One member's work on one task. */
export interface EnrollmentTarget extends EnrollmentInput {
  /** The task's title, which names the command while it is unconfirmed. */
  title: string;
}

export interface EnrollmentAction<Arguments extends unknown[] = []> {
  /** Resolves to whether the server has confirmed the command. Shows its own error. */
  run(...args: Arguments): Promise<boolean>;
  isRunning: boolean;
  disabledReason: string | undefined;
}
