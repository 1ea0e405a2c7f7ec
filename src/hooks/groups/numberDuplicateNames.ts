import type { Membership } from '@tallystar/domain';

/** Appends an index to each name that several members share: "Sam (1)", "Sam (2)". */
export function numberDuplicateNames(members: Membership[]): Membership[] {
  return members.map(member => {
    const name = member.displayName.toLowerCase();
    const duplicates = members.filter(({ displayName }) => displayName.toLowerCase() === name);
    return duplicates.length > 1
      ? { ...member, displayName: `${member.displayName} (${duplicates.indexOf(member) + 1})` }
      : member;
  });
}
