import { getDayStatistics, parseStorageKey } from '@tallystar/domain';
import * as logger from 'firebase-functions/logger';
import { auditBalances } from '../../../functions/src/ledger/auditBalances';
import { downloadPhoto } from '../../../functions/src/media/downloadPhoto';
import { expectInvariants } from '../ledger/expectInvariants';
import { database, getDocument, listDocuments } from '../support/testBackend';
import {
  CLUB_ID,
  findId,
  fixture,
  HOME_ID,
  loadMigratedFixture,
  NOW,
  readAllDocuments,
} from './migrationFixtures';

jest.mock('firebase-functions/logger');

let documents;

beforeAll(async () => {
  await loadMigratedFixture();
  documents = await readAllDocuments();
});

describe('stored data', () => {
  const { groups, tasks, notifications, messages, reminders, ...otherCollections } =
    fixture.documents;

  it.each(Object.keys(otherCollections))('keeps every document and value of %s', name => {
    expect(Object.keys(documents[name])).toEqual(Object.keys(otherCollections[name]));
    expect(documents[name]).toMatchObject(otherCollections[name]);
  });

  it('keeps every value of a task but its series fields and an empty finishedAt', () => {
    for (const [id, task] of Object.entries(tasks)) {
      const { recurrence, seriesStartAt, isSeriesPaused, nextOccurrenceId, ...fields } = task;
      const finishedAt = task.status === 'archived' ? task.createdAt : task.finishedAt;
      expect(documents.tasks[id]).toMatchObject({ ...fields, finishedAt });
    }
  });

  it('keeps every value of a group but its entitlement', () => {
    for (const [id, { entitlement, ...fields }] of Object.entries(groups)) {
      expect(documents.groups[id]).toMatchObject(fields);
    }
  });

  it('serves every photo', async () => {
    const downloads = Object.keys(fixture.documents.photos).map(storageKey => {
      const caller = { userId: 'creator', authenticatedAt: NOW };
      const keyFields = parseStorageKey(storageKey);
      return downloadPhoto({ ...caller, database, storageKey, keyFields, now: NOW }, 'full');
    });

    const encodedPhotos = (await Promise.all(downloads)).map(
      bytes => `bytes:${bytes.toString('base64')}`,
    );
    expect(encodedPhotos).toEqual(
      Object.values(fixture.documents.photoChunks).map(({ bytes }) => bytes),
    );
  });

  it('passes the nightly audit', async () => {
    expect(await auditBalances(database, NOW)).toEqual({ processedCount: 4, failedCount: 0 });
    expect(logger.error).not.toHaveBeenCalled();
  });

  it('satisfies the invariants of the ledger and the statistics', async () => {
    await expectInvariants({ groupId: HOME_ID });
  });
});

describe('groups', () => {
  it.each([
    ['Home', 'Europe/Berlin', true],
    ['Club', 'Asia/Tokyo', true],
    ['Flat', 'UTC', false],
  ])(
    "gives %s its newest series' zone or the default: %s",
    async (name, timeZone, isTimeZoneSet) => {
      expect(await listDocuments('groups', { name })).toMatchObject([{ timeZone, isTimeZoneSet }]);
    },
  );

  it.each(['Home', 'Club'])('keeps the active or lapsed entitlement of %s', name => {
    const id = findId('groups', { name });
    expect(documents.groups[id].entitlement).toEqual(fixture.documents.groups[id].entitlement);
  });

  it('records no lapse for a group that was created after the subscription ended', async () => {
    const [group] = await listDocuments('groups', { name: 'Empty' });
    expect(group.entitlement).toEqual({ active: false, expiresAt: null });
  });

  it('records a lapse for a group that lost Premium by a transfer', async () => {
    const [group] = await listDocuments('groups', { name: 'Flat' });
    expect(group.entitlement).toEqual({ active: false, expiresAt: group.createdAt + 1 });
  });
});

describe('series', () => {
  it('creates each running and paused series, and none that has ended', () => {
    const entries = Object.values(documents.taskSeries).map(({ title, status }) => [title, status]);
    expect(Object.fromEntries(entries)).toEqual({
      Daily: 'running',
      Weekly: 'running',
      Monthly: 'running',
      Overdue: 'running',
      'Paused daily': 'paused',
      'Paused monthly': 'paused',
    });
  });

  it("copies a series' recurrence to each of its occurrences", () => {
    for (const { seriesId, recurrence } of Object.values(documents.tasks)) {
      expect(recurrence).toEqual(documents.taskSeries[seriesId]?.recurrence ?? null);
    }
  });

  it('lists the upcoming dates of a series on the 31st from a February occurrence', async () => {
    const [{ upcomingDates }] = await listDocuments('taskSeries', { title: 'Monthly' });
    expect(upcomingDates.map(({ dueDay }) => dueDay)).toEqual([
      '2027-03-31',
      '2027-04-30',
      '2027-05-31',
    ]);
  });
});

describe('reminders', () => {
  it('keeps each one, and moves that of an occurrence to its series', async () => {
    const [series] = await listDocuments('taskSeries', { title: 'Monthly' });
    const reminders = await listDocuments('reminders', { userId: 'admin', offsetMinutes: 60 });

    expect(
      reminders.map(({ targetType, targetId, repeat }) => [targetType, targetId, repeat]).sort(),
    ).toEqual([
      ['rewardExpiry', findId('rewards', { title: 'Part-funded' }), 'none'],
      ['taskDeadline', findId('tasks', { title: 'Started' }), 'daily'],
      ['taskSeries', series.id, 'none'],
    ]);
  });

  it('merges the equal reminders of two occurrences', async () => {
    const [series] = await listDocuments('taskSeries', { title: 'Daily' });

    expect(await listDocuments('reminders', { userId: 'creator' })).toMatchObject([
      { targetType: 'taskSeries', targetId: series.id },
    ]);
  });
});

describe('statistics', () => {
  it.each([
    ['work on its due day', 'member', '2027-01-27', { dueCount: 1, doneCount: 1, earnedStars: 0 }],
    ["stars on the approval's day in the group's zone", 'member', '2027-01-28', { earnedStars: 5 }],
    ['abandoned work as not done', 'admin', '2027-01-28', { dueCount: 1, doneCount: 0 }],
    ["a former member's stars", 'former', '2027-02-05', { approvalCount: 1, earnedStars: 60 }],
    ['no withdrawn work', 'former', '2027-02-07', { dueCount: 0 }],
  ])('counts %s', async (_, userId, day, expectedCounts) => {
    const statistics = await listDocuments('memberStatistics', { groupId: HOME_ID });
    expect(getDayStatistics(statistics, userId, day)).toMatchObject(expectedCounts);
  });
});

describe('notifications', () => {
  async function listTitles(userId, type) {
    const notifications = await listDocuments('notifications', { userId, type });
    return notifications.map(({ title }) => title).sort();
  }

  it('keeps only those of pending submissions', async () => {
    expect(await listTitles('creator', 'submissionReceived')).toEqual(['Pending', 'Pending']);
  });

  it('keeps only those of pending redemptions', async () => {
    expect(await listTitles('creator', 'redemptionRequested')).toEqual(['Funded', 'Snack']);
  });

  it('keeps each event that is a subject of its own', async () => {
    expect(await listTitles('clubCreator', 'memberJoined')).toHaveLength(4);
  });

  it('keeps the newest of those about one subject', async () => {
    const subjectId = findId('tasks', { title: 'Approved' });
    expect(await listDocuments('notifications', { userId: 'member', subjectId })).toMatchObject([
      { type: 'submissionApproved' },
    ]);
  });

  it('merges those of paused series into one about the group', async () => {
    expect(await listDocuments('notifications', { type: 'seriesPaused' })).toMatchObject([
      { subjectId: CLUB_ID, title: 'Club' },
    ]);
  });

  it('renames joinRefused to joinDenied', async () => {
    expect(await listTitles('clubCreator', 'joinDenied')).toEqual(['Club']);
  });
});

describe('chat', () => {
  it('records each report whose message still exists', () => {
    expect(Object.values(documents.messageReports)).toMatchObject([
      { messageId: 'reported', reporterId: 'member', text: 'Text of reported' },
    ]);
  });

  it("marks a channel as read up to a member's own message, to the microsecond", async () => {
    const { sentAt } = await getDocument('messages', 'by-admin');
    expect(await getDocument('readMarks', `admin_${HOME_ID}`)).toMatchObject({
      groupReadTime: 0,
      channelReadTimes: { [HOME_ID]: sentAt + 0.25 },
    });
  });

  it('keeps every message but those of a deleted account, which it erases', () => {
    const { messages } = fixture.documents;
    expect(documents.messages).toEqual({
      ...messages,
      'by-deleted': { ...messages['by-deleted'], text: '', removedAt: expect.any(String) },
    });
  });
});

it("records why a deleted account's sessions were revoked", () => {
  expect(documents.sessionRevocations.deleted.reason).toBe('accountDeleted');
});
