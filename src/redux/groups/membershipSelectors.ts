import { createSelector } from '@reduxjs/toolkit';
import type { Membership } from '@tallystar/domain';
import { buildMyMembershipsQuery } from '../../queries/groupQueries';
import { selectQueryDocuments } from '../queryCache/queryCacheSelectors';
import { getQueryKey } from '../queryCache/queryCacheSlice';
import { selectUserId } from '../session/sessionSlice';
import type { RootState } from '../store';

const NO_MEMBERSHIPS: Membership[] = [];

const selectMyMembershipsKey = createSelector(selectUserId, userId =>
  getQueryKey(buildMyMembershipsQuery(userId)),
);

/** The user's active memberships. */
export function selectMyMemberships(state: RootState): Membership[] {
  return (
    selectQueryDocuments<'memberships'>(state, selectMyMembershipsKey(state)) ?? NO_MEMBERSHIPS
  );
}

export function listLostMemberships(
  previousMemberships: Membership[],
  memberships: Membership[],
): Membership[] {
  return previousMemberships.filter(
    ({ id }) => !memberships.some(membership => membership.id === id),
  );
}

export function listDemotedMemberships(
  previousMemberships: Membership[],
  memberships: Membership[],
): Membership[] {
  return memberships.filter(
    ({ id, role }) =>
      role === 'member' &&
      previousMemberships.some(previous => previous.id === id && previous.role !== 'member'),
  );
}
