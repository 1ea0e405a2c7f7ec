/** Ignores what a phone's keyboard changes by itself: case, spacing and the shape of quotes. */
function normalizeName(name: string): string {
  return name
    .normalize('NFKC')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s/g, '')
    .toLowerCase();
}

export function matchesGroupName(typedName: string, groupName: string): boolean {
  return normalizeName(typedName) === normalizeName(groupName);
}
