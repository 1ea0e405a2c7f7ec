const NO_BREAK_SPACE = '\u00a0';
const SEPARATOR = `${NO_BREAK_SPACE}· `;
const MAX_UNBROKEN_DETAIL_LENGTH = 12;

/** Keeps each number of `text` on the same line as the word after it. */
function preventBreaksAfterNumbers(text: string): string {
  return text.replace(/(\d) /g, `$1${NO_BREAK_SPACE}`);
}

/**
 * "Today, 18:00 · 3 subtasks", without the falsy items of `details`. The line never wraps after a
 * number or before a separator.
 */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return preventBreaksAfterNumbers(details.filter(Boolean).join(SEPARATOR));
}

/** Keeps each short detail of a `joinDetails` result, such as "your turn", on one line. */
export function preventBreaksInShortDetails(joinedDetails: string): string {
  return joinedDetails
    .split(SEPARATOR)
    .map(detail =>
      detail.length <= MAX_UNBROKEN_DETAIL_LENGTH ? detail.replace(/ /g, NO_BREAK_SPACE) : detail,
    )
    .join(SEPARATOR);
}
