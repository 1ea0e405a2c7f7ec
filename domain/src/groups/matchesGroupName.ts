const WORD_CHARACTERS = /[\p{L}\p{N}]\p{M}*/gu;

function normalizeName(name: string): string {
  const characters = name.normalize('NFKC').toLowerCase().match(WORD_CHARACTERS);
  return characters?.join('') ?? name.trim();
}

/**
 * Whether `typedName` confirms the deletion of a group. It ignores case, spacing, punctuation and
 * emoji, unless `groupName` has nothing else.
 */
export function matchesGroupName(typedName: string, groupName: string): boolean {
  return normalizeName(typedName) === normalizeName(groupName);
}
