import { EXPORT_PAGE_SIZE } from '../../../functions/src/exports/readPage';
import { buildEnrollment } from '../../support/buildEnrollment';
import { buildLedgerEntry } from '../../support/buildLedgerEntry';
import { addAssignedTask, createMissedFixture, DEADLINE } from '../enrollments/enrollmentFixtures';
import { insertDocuments } from '../support/insertDocuments';
import { addMember, createTestGroup, runCommand } from '../support/testBackend';
import {
  createMemberFixture,
  createSubmittedFixture,
  runAsCreator,
  runAsMember,
} from '../tasks/taskFixtures';

const MARCH = { startAt: Date.parse('2100-03-01T00:00Z'), endAt: Date.parse('2100-04-01T00:00Z') };

async function exportPages({ groupId, creatorId }, dataset, callerId = creatorId) {
  const pages = [];
  let cursor;
  do {
    const page = await runCommand(callerId, 'exportGroupData', {
      groupId,
      dataset,
      cursor,
      ...MARCH,
    });
    pages.push(page.csv);
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

/** The lines of the whole file, without its header. */
async function exportRows(fixture, dataset, callerId = fixture.creatorId) {
  const pages = await exportPages(fixture, dataset, callerId);
  return pages.join('').split('\r\n').slice(1, -1);
}

function adjustBalance(fixture, delta, now = DEADLINE) {
  return runAsCreator({ ...fixture, delta, note: 'Agreed' }, 'adjustBalance', { now });
}

it("lists star history with times in the group's zone", async () => {
  const fixture = await createSubmittedFixture({ title: 'Dishes', stars: 20 });
  await runAsCreator({ ...fixture, timeZone: 'Asia/Tokyo' }, 'editGroup');
  await runAsCreator(fixture, 'approveEnrollment', { now: Date.parse('2100-03-10T18:00Z') });
  await adjustBalance(fixture, -5, Date.parse('2100-03-12T00:30Z'));

  expect(await exportRows(fixture, 'ledger')).toEqual([
    '2100-03-11 03:00:00,Leo,Approved,Dishes,20,20,Maya,',
    '2100-03-12 09:30:00,Leo,Given or taken,,-5,15,Maya,Agreed',
  ]);
});

it('includes startAt and excludes endAt', async () => {
  const fixture = await createMemberFixture();
  for (const now of [MARCH.startAt - 1, MARCH.startAt, MARCH.endAt]) {
    await adjustBalance(fixture, 1, now);
  }

  expect(await exportRows(fixture, 'ledger')).toEqual([expect.stringMatching(/^2100-03-01 /)]);
});

describe('a member who missed one task and was approved for an undated one', () => {
  let fixture;
  let otherMemberId;

  beforeAll(async () => {
    fixture = await createMissedFixture({ title: 'Bins' });
    const undatedWork = await addAssignedTask(fixture, { title: 'Garage', stars: 30 });
    await runAsCreator(undatedWork, 'recordCompletion', { now: DEADLINE });
    otherMemberId = await addMember(fixture, { displayName: 'Mia' });
  });

  it('has both in the task results', async () => {
    expect(await exportRows(fixture, 'enrollments')).toEqual([
      '2100-03-10,Leo,Bins,Missed,,0,,,',
      ',Leo,Garage,Approved,,30,,2100-03-10 18:00:00,Maya',
    ]);
  });

  it('has both in the member totals', async () => {
    expect(await exportRows(fixture, 'members')).toEqual([
      'Maya,0,0,0,0,0,0',
      'Leo,1,0,1,1,30,30',
      'Mia,0,0,0,0,0,0',
    ]);
  });

  it('can export their own star history', async () => {
    expect(await exportRows(fixture, 'ledger', fixture.userId)).toHaveLength(1);
  });

  it.each([
    ['ledger', []],
    ['enrollments', []],
    ['members', ['Mia,0,0,0,0,0,0']],
  ])("is not in another ordinary member's export of %s", async (dataset, expectedRows) => {
    expect(await exportRows(fixture, dataset, otherMemberId)).toEqual(expectedRows);
  });
});

it('lists a member who has left as "Former member"', async () => {
  const fixture = await createMemberFixture();
  await adjustBalance(fixture, 5);
  await runAsMember(fixture, 'leaveGroup');

  expect(await exportRows(fixture, 'members')).toContain('Former member,0,0,0,0,5,5');
});

it('numbers members who share a name in join order', async () => {
  const group = await createTestGroup({ creatorName: 'Sam' });
  await addMember(group, { displayName: 'Sam' });

  expect(await exportRows(group, 'members')).toEqual([
    'Sam (1),0,0,0,0,0,0',
    'Sam (2),0,0,0,0,0,0',
  ]);
});

it('splits rows of equal time into pages without losing or repeating one', async () => {
  const group = await createTestGroup();
  await insertDocuments(
    'ledger',
    EXPORT_PAGE_SIZE + 1,
    buildLedgerEntry({ groupId: group.groupId, at: DEADLINE }),
  );

  const pages = await exportPages(group, 'ledger');

  expect(pages.map(page => page.match(/^2100-/gm).length)).toEqual([EXPORT_PAGE_SIZE, 1]);
});

it('continues with undated work after a full page of dated work', async () => {
  const { groupId, creatorId } = await createTestGroup();
  await insertDocuments(
    'enrollments',
    EXPORT_PAGE_SIZE,
    buildEnrollment({ groupId, dueDay: '2100-03-10' }),
  );
  await insertDocuments(
    'enrollments',
    EXPORT_PAGE_SIZE + 1,
    buildEnrollment({ groupId, decidedAt: DEADLINE }),
  );

  expect(await exportRows({ groupId, creatorId }, 'enrollments')).toHaveLength(
    2 * EXPORT_PAGE_SIZE + 1,
  );
});

it.each(['text', '5_', '5___id__', `${'9'.repeat(20)}_id`])(
  'fails with INVALID_INPUT for cursor %s',
  async cursor => {
    const input = { ...(await createTestGroup()), ...MARCH, dataset: 'ledger', cursor };

    await expect(runAsCreator(input, 'exportGroupData')).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
  },
);
