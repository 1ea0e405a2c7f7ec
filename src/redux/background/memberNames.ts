import { getMembershipId, numberMemberName, type Membership } from '@tallystar/domain';
import { buildActiveMembersQuery } from '../../queries/groupQueries';
import type { QueryDefinition } from '../../services/database/DocumentQuery';
import { selectCachedDocument } from '../queryCache/queryCacheSelectors';
import { selectDocuments } from '../reminders/targetSelectors';
import type { RootState } from '../store';

/** The queries whose results `selectNumberedMember` reads. */
export function listMemberNameQueries(groupId: string, userId: string): QueryDefinition[] {
  return [
    { collection: 'memberships', groupId, documentId: getMembershipId(groupId, userId) },
    buildActiveMembersQuery(groupId),
  ];
}

/** The cached membership, with an index after a name that another active member shares. */
export function selectNumberedMember(
  state: RootState,
  groupId: string,
  userId: string,
): Membership | null {
  const member = selectCachedDocument(state, 'memberships', getMembershipId(groupId, userId));
  const activeMembers = selectDocuments(state, buildActiveMembersQuery(groupId));
  return member ? numberMemberName(member, activeMembers) : null;
}
