import { DAY_MS, MINUTE_MS } from './time';

/** The time from the start of a command to its deadline. */
export const COMMAND_LIFETIME_MS = 2 * MINUTE_MS;

/** After this time the server may no longer know that it has executed a command. */
export const RECEIPT_LIFETIME_MS = 30 * DAY_MS;

/** The reply of the `resolveCommand` callable. A command that is not executed by then never is. */
export type CommandResolution = { isExecuted: true; result: unknown } | { isExecuted: false };
