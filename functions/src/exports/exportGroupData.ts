import {
  getDayRange,
  getMembershipId,
  hasRole,
  numberDuplicateNames,
  type ExportDataset,
  type ExportGroupDataInput,
  type ExportPage,
} from '@tallystar/domain';
import { authorizeMember } from '../commands/authorizeMember';
import type { CommandContext } from '../commands/commandContext';
import { assertSessionNotRevoked } from '../sessions/sessionRevocations';
import { buildFileName, formatCsv } from './csvFile';
import type { Dataset } from './dataset';
import { ENROLLMENTS_DATASET } from './enrollmentsDataset';
import { LEDGER_DATASET } from './ledgerDataset';
import { MEMBERS_DATASET } from './membersDataset';
import { parseCursor } from './readPage';

const DATASETS: Record<ExportDataset, Dataset> = {
  ledger: LEDGER_DATASET,
  enrollments: ENROLLMENTS_DATASET,
  members: MEMBERS_DATASET,
};

/** One page of a CSV file. It writes nothing, so it needs no transaction and no receipt. */
export async function exportGroupData(
  context: CommandContext,
  { groupId, dataset, startAt, endAt, cursor }: ExportGroupDataInput,
): Promise<ExportPage> {
  const { database, userId } = context;
  const [groupSnapshot, membershipSnapshot] = await Promise.all([
    database.groups.doc(groupId).get(),
    database.memberships.doc(getMembershipId(groupId, userId)).get(),
  ]);
  assertSessionNotRevoked(context, membershipSnapshot.data());
  const { group, membership } = authorizeMember(
    { groupId, userId },
    'member',
    groupSnapshot.data(),
    membershipSnapshot.data(),
  );

  const { fileLabel, header, readRows } = DATASETS[dataset];
  const dayRange = getDayRange({ startAt, endAt }, group.timeZone);
  const membershipsSnapshot = await database.memberships.where('groupId', '==', groupId).get();
  const memberships = membershipsSnapshot.docs.map(document => document.data());
  const { rows, nextCursor } = await readRows({
    ...dayRange,
    startAt,
    endAt,
    database,
    group,
    userId: hasRole(membership, 'admin') ? null : userId,
    memberships,
    activeMembers: numberDuplicateNames(memberships.filter(({ status }) => status === 'active')),
    cursor: cursor ? parseCursor(cursor) : null,
  });
  return {
    fileName: buildFileName(group.name, fileLabel, dayRange),
    csv: formatCsv(cursor ? null : header, rows),
    nextCursor,
  };
}
