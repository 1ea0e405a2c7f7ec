import type { Membership } from './membership';

/** `members` in join order, with an index after each shared name: "Sam (1)", "Sam (2)". */
export function numberDuplicateNames(members: Membership[]): Membership[] {
  const sortedMembers = [...members].sort((first, second) => first.colorIndex - second.colorIndex);
  return sortedMembers.map(member => {
    const name = member.displayName.toLowerCase();
    const duplicates = sortedMembers.filter(
      ({ displayName }) => displayName.toLowerCase() === name,
    );
    return duplicates.length > 1
      ? { ...member, displayName: `${member.displayName} (${duplicates.indexOf(member) + 1})` }
      : member;
  });
}

/** `member` as `numberDuplicateNames` names them. `activeMembers` may predate their joining. */
export function numberMemberName(member: Membership, activeMembers: Membership[]): Membership {
  const otherMembers = activeMembers.filter(({ id }) => id !== member.id);
  const members = member.status === 'active' ? [...otherMembers, member] : otherMembers;
  return numberDuplicateNames(members).find(({ id }) => id === member.id) ?? member;
}
