import { addMessage } from '../support/clientWrites';
import { addMember, createTestGroup, listDocuments, runCommand } from '../support/testBackend';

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

function listReports(filters = {}) {
  return listDocuments('notifications', {
    type: 'messageReported',
    subjectId: input.messageId,
    ...filters,
  });
}

it('notifies the creator and the admins', async () => {
  await runCommand(reporterId, 'reportMessage', input);

  const reports = await listReports();
  expect(reports.map(({ userId }) => userId).sort()).toEqual([group.creatorId, adminId].sort());
});

it('stores neither the text nor a display name', async () => {
  await runCommand(reporterId, 'reportMessage', input);

  const [report] = await listReports();
  expect(JSON.stringify(report)).not.toMatch(/Rude text|Sender name|Reporter name/);
});

it("ignores a member's second report of one message", async () => {
  await runCommand(reporterId, 'reportMessage', input);
  await runCommand(reporterId, 'reportMessage', input);

  expect(await listReports({ userId: group.creatorId })).toHaveLength(1);
});

it('delivers the reports of two members', async () => {
  await runCommand(reporterId, 'reportMessage', input);
  await runCommand(adminId, 'reportMessage', input);

  expect(await listReports({ userId: group.creatorId })).toHaveLength(2);
});

it('ignores a report of a removed message', async () => {
  await runCommand(senderId, 'removeMessage', input);

  await runCommand(reporterId, 'reportMessage', input);

  expect(await listReports()).toEqual([]);
});
