import * as logger from 'firebase-functions/logger';
import { openMessageReports } from '../../../functions/src/chat/messageReports';
import { addMessage } from '../support/clientWrites';
import {
  addMember,
  createTestGroup,
  database,
  listDocuments,
  runCommand,
} from '../support/testBackend';

jest.mock('firebase-functions/logger');

let group, senderId, reporterId, adminId, input;

beforeAll(async () => {
  group = await createTestGroup();
  senderId = await addMember(group, { displayName: 'Sender name' });
  reporterId = await addMember(group, { displayName: 'Reporter name' });
  adminId = await addMember(group, { role: 'admin' });
});

beforeEach(async () => {
  input = {
    groupId: group.groupId,
    messageId: await addMessage(group, senderId, { text: 'Rude text' }),
  };
});

function listNotifications(filters = {}) {
  return listDocuments('notifications', {
    type: 'messageReported',
    subjectId: input.messageId,
    ...filters,
  });
}

async function listOperatorReports() {
  const snapshot = await openMessageReports(database)
    .where('messageId', '==', input.messageId)
    .get();
  return snapshot.docs.map(document => document.data());
}

it('notifies the creator and the admins', async () => {
  await runCommand(reporterId, 'reportMessage', input);

  const reports = await listNotifications();
  expect(reports.map(({ userId }) => userId).sort()).toEqual([group.creatorId, adminId].sort());
});

it('puts neither the text nor a display name in the notification', async () => {
  await runCommand(reporterId, 'reportMessage', input);

  const [report] = await listNotifications();
  expect(JSON.stringify(report)).not.toMatch(/Rude text|Sender name|Reporter name/);
});

it('records the text for the operator, also after the sender has removed it', async () => {
  await runCommand(reporterId, 'reportMessage', input);
  await runCommand(senderId, 'removeMessage', input);

  expect(await listOperatorReports()).toMatchObject([{ text: 'Rude text', senderId, reporterId }]);
});

it("logs the report's id for the operator's alert", async () => {
  await runCommand(reporterId, 'reportMessage', input);

  const [{ id }] = await listOperatorReports();
  expect(logger.warn).toHaveBeenCalledWith('Message reported', { reportId: id });
});

it('does not notify an admin who sent the message', async () => {
  input.messageId = await addMessage(group, adminId);

  await runCommand(reporterId, 'reportMessage', input);

  expect(await listNotifications()).toMatchObject([{ userId: group.creatorId }]);
});

it("answers a member's second report as a duplicate", async () => {
  await runCommand(reporterId, 'reportMessage', input);

  expect(await runCommand(reporterId, 'reportMessage', input)).toEqual({ status: 'duplicate' });
});

describe('the reports of two members', () => {
  beforeEach(async () => {
    await runCommand(reporterId, 'reportMessage', input);
    await runCommand(adminId, 'reportMessage', input);
  });

  it('are both recorded', async () => {
    expect(await listOperatorReports()).toHaveLength(2);
  });

  it('share one notification', async () => {
    expect(await listNotifications({ userId: group.creatorId })).toHaveLength(1);
  });

  it.each(['removeMessage', 'dismissReport'])(
    "leave every admin's Activity after one admin's %s",
    async commandName => {
      await runCommand(adminId, commandName, input);

      expect(await listNotifications()).toEqual([]);
    },
  );
});

it('answers a report of a removed message without notifying anyone', async () => {
  await runCommand(senderId, 'removeMessage', input);

  expect(await runCommand(reporterId, 'reportMessage', input)).toEqual({
    status: 'messageRemoved',
  });
  expect(await listNotifications()).toEqual([]);
});
