import { readdirSync } from 'node:fs';
import { upgradeQueryResults } from '../../../src/redux/migration/upgradeQueryResults';
import { getQueryKey } from '../../../src/redux/queryCache/queryCacheSlice';
import { runAppQuery } from '../../fixtures/firestoreSnapshot';
import { database } from '../support/testBackend';
import {
  findId,
  fixture,
  HOME_ID,
  loadDocuments,
  migrateDocuments,
  NOW,
} from './migrationFixtures';

// When one of these fails, a cached query has changed. Derive its result in upgradeQueryResults.ts.

const USER_ID = 'admin';
const STARTED_TASK_ID = findId('tasks', { title: 'Started' });

const QUERY_BUILDERS = Object.assign(
  {},
  ...readdirSync('src/queries')
    .filter(fileName => fileName.endsWith('Queries.ts'))
    .map(fileName => require(`../../../src/queries/${fileName}`)),
);

let upgradedResults;

beforeAll(async () => {
  await loadDocuments();
  const results = await Promise.all(
    fixture.queries.map(async query => ({
      id: getQueryKey(query),
      query,
      documents: await runAppQuery(database, query),
      receivedAt: NOW,
    })),
  );
  upgradedResults = upgradeQueryResults(results, USER_ID);
  await migrateDocuments();
});

function getCachedDocuments(query) {
  return upgradedResults.find(({ id }) => id === getQueryKey(query))?.documents;
}

function describeShape(document) {
  return { id: document.id, fieldNames: Object.keys(document).sort() };
}

it.each([
  ['buildMyMembershipsQuery', [USER_ID]],
  ['buildActiveMembersQuery', [HOME_ID]],
  ['buildPositiveBalancesQuery', [HOME_ID]],
  ['buildInviteCodeQuery', [HOME_ID]],
  ['buildGroupExportsQuery', [HOME_ID]],
  ['buildMyRemindersQuery', [USER_ID]],
  ['buildAnyTaskQuery', [HOME_ID]],
  ['buildCurrentTasksQuery', [HOME_ID, USER_ID]],
  ['buildEnrolledTasksQuery', [HOME_ID, USER_ID]],
  ['buildSubmittedTasksQuery', [HOME_ID]],
  ['buildMySubmittedTasksQuery', [HOME_ID, USER_ID]],
  ['buildDoneTasksQuery', [HOME_ID, USER_ID]],
  ['buildPendingSubmissionsQuery', [HOME_ID]],
  ['buildMyEnrollmentsQuery', [HOME_ID, USER_ID]],
  ['buildTaskEnrollmentsQuery', [HOME_ID, findId('tasks', { title: 'Approved' })]],
  ['buildMyProgressQuery', [HOME_ID, USER_ID, STARTED_TASK_ID]],
  ['buildMyProgressQuery', [HOME_ID, USER_ID, findId('tasks', { title: 'Undated' })]],
  ['buildTaskProgressQuery', [HOME_ID, STARTED_TASK_ID]],
  ['buildAnyRewardQuery', [HOME_ID]],
  ['buildCurrentRewardsQuery', [HOME_ID]],
  ['buildActiveGroupRewardsQuery', [HOME_ID]],
  ['buildEndedRewardsQuery', [HOME_ID]],
  ['buildContributionsQuery', [HOME_ID, findId('rewards', { title: 'Part-funded' })]],
  ['buildPendingRedemptionsQuery', [HOME_ID]],
  ['buildSettledRedemptionsQuery', [HOME_ID]],
  ['buildMemberRedemptionsQuery', [HOME_ID, 'member']],
  ['buildMemberLedgerQuery', [HOME_ID, 'member']],
  ['buildChannelMessagesQuery', [HOME_ID, STARTED_TASK_ID]],
])('caches the documents and fields that the migrated server has for %s', async (name, args) => {
  const query = QUERY_BUILDERS[name](...args);

  const serverDocuments = await runAppQuery(database, query);

  expect(getCachedDocuments(query)?.map(describeShape)).toEqual(serverDocuments.map(describeShape));
});

it.each([
  ['users', null, USER_ID],
  ['entitlements', null, USER_ID],
  ['groups', HOME_ID, HOME_ID],
  ['tasks', HOME_ID, findId('tasks', { title: 'Approved' })],
])(
  'upgrades a document of %s exactly as the server does',
  async (collection, groupId, documentId) => {
    const query = { collection, groupId, documentId };

    expect(getCachedDocuments(query)).toEqual(await runAppQuery(database, query));
  },
);

// The server's migration deletes or erases some of these.
it.each([
  ['buildNotificationsQuery', [USER_ID], 24],
  ['buildUnreadNotificationsQuery', [USER_ID], 10],
  ['buildChannelMessagesQuery', [HOME_ID, HOME_ID], 5],
])('keeps the cached page of %s', (name, args, expectedCount) => {
  expect(getCachedDocuments(QUERY_BUILDERS[name](...args))).toHaveLength(expectedCount);
});
