import type { Membership } from '@tallystar/domain';
import { formatStars } from '../../../format';

export type MemberChange = 'promote' | 'demote' | 'transfer' | 'remove';

interface MemberChangeText {
  label: string;
  question: string;
  consequence: string;
  successMessage: string;
}

export function describeMemberChange(
  change: MemberChange,
  { displayName, starBalance, isManaged }: Membership,
): MemberChangeText {
  switch (change) {
    case 'promote':
      return {
        label: 'Promote to admin',
        question: `Make ${displayName} an admin?`,
        consequence:
          'Admins add and edit tasks and rewards, approve work, mark rewards fulfilled and invite people.',
        successMessage: `${displayName} is now an admin`,
      };
    case 'demote':
      return {
        label: 'Demote to member',
        question: `Make ${displayName} a member?`,
        consequence:
          'They keep their stars, but can no longer edit tasks and rewards, approve work or see the invite code.',
        successMessage: `${displayName} is now a member`,
      };
    case 'transfer':
      return {
        label: 'Transfer creator role',
        question: `Make ${displayName} the creator?`,
        consequence:
          'You become an admin. From then on only they can change roles, remove people, delete the group or give the role back.',
        successMessage: `${displayName} is now the creator`,
      };
    case 'remove':
      return {
        label: 'Remove from group',
        question: `Remove ${displayName}?`,
        consequence: isManaged
          ? `This deletes their profile, messages, photos and ${formatStars(starBalance)}, and signs out their devices. ` +
            "Their history stays under “Former member”. This can't be undone."
          : "They lose access right away, and work they haven't submitted is dropped. " +
            `Their history and ${formatStars(starBalance)} stay under “Former member”. ` +
            "The invite code changes, so they can't rejoin with it.",
        successMessage: `${displayName} was removed`,
      };
  }
}
