import { useMembers } from './useMembers';

/** The subject of a sentence about the group's creator. */
export function useCreatorName(groupId: string): string {
  const creator = useMembers(groupId).members.find(({ role }) => role === 'creator');
  return creator?.displayName ?? 'The creator';
}
