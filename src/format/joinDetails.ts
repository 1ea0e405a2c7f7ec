const NO_BREAK_SPACE = '\u00a0';

/** Keeps each number of `text` on the same line as the word after it. */
export function preventBreaksAfterNumbers(text: string): string {
  return text.replace(/(\d) /g, `$1${NO_BREAK_SPACE}`);
}

/**
 * "Today, 18:00 · 3 subtasks", without the falsy items of `details`. The line never wraps after a
 * number or before a separator.
 */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return preventBreaksAfterNumbers(details.filter(Boolean).join(`${NO_BREAK_SPACE}· `));
}
