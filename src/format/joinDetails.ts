const NO_BREAK_SPACE = '\u00a0';

/**
 * "Today, 18:00 · 3 subtasks", without the falsy items of `details`. The line never wraps after a
 * number or before a separator.
 */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details
    .filter(Boolean)
    .join(`${NO_BREAK_SPACE}· `)
    .replace(/(\d) /g, `$1${NO_BREAK_SPACE}`);
}
