import { addMember, addTask, createTestGroup, database, runCommand } from '../support/testBackend';

let group;
let input;

async function listRequesterIds() {
  const snapshot = await database.notifications
    .where('userId', '==', group.creatorId)
    .where('type', '==', 'taskCreditRequested')
    .get();
  return snapshot.docs.map(document => document.data().actorId).sort();
}

beforeEach(async () => {
  group = await createTestGroup();
  input = { groupId: group.groupId, taskId: await addTask(group) };
  await runCommand(group.creatorId, 'closeTask', input);
});

it('notifies the admins once for each member who asks', async () => {
  const memberIds = [await addMember(group), await addMember(group)];

  for (const memberId of [...memberIds, ...memberIds]) {
    await runCommand(memberId, 'requestTaskCredit', input);
  }

  expect(await listRequesterIds()).toEqual(memberIds.sort());
});

it('notifies nobody of work that is already marked done', async () => {
  const memberId = await addMember(group);
  await runCommand(group.creatorId, 'recordCompletion', { ...input, userId: memberId });

  await runCommand(memberId, 'requestTaskCredit', input);

  expect(await listRequesterIds()).toEqual([]);
});
