import { getDayStatistics } from '@tallystar/domain';
import { joinWithCurrentCode } from '../groups/groupFixtures';
import {
  addSeries,
  clearAbsence,
  createAssignedFixture,
  createGroupFixture,
  editOccurrence,
  getDayAt,
  listEnrolleeIndexes,
  runAsAdmin,
  runAsUser,
  setAbsence,
} from '../series/seriesFixtures';
import { addMember, listDocuments } from '../support/testBackend';
import { getTask } from '../tasks/taskFixtures';

async function getStatistics({ groupId }, userId, dayIndex) {
  const statistics = await listDocuments('memberStatistics', { groupId });
  return getDayStatistics(statistics, userId, getDayAt(dayIndex));
}

describe('after a group absence is set for days 0 to 2', () => {
  let group;

  beforeEach(async () => {
    group = await createGroupFixture(2);
    await setAbsence(group, null, 0, 2);
  });

  it('skips the first occurrence of a new series', async () => {
    const fixture = await addSeries(group);

    expect(await getTask(fixture)).toMatchObject({ status: 'closed', isSkipped: true });
  });

  it("assigns a new rotation's first turn once the absence is cleared", async () => {
    const assignment = { mode: 'rotation', userIds: group.userIds };
    const fixture = await addSeries(group, { assignment });

    await clearAbsence(fixture, null);

    expect(await listEnrolleeIndexes(fixture)).toEqual([[0]]);
  });

  it('marks a new member as absent', async () => {
    const userId = await addMember(group);

    expect(await getStatistics(group, userId, 1)).toMatchObject({ isGroupAbsent: true });
  });

  it('does not mark a member who rejoins after it is cleared', async () => {
    const [userId] = group.userIds;
    await runAsUser(group, userId, 'leaveGroup');
    await clearAbsence(group, null);

    await joinWithCurrentCode(group, userId);

    expect(await getStatistics(group, userId, 1)).toMatchObject({ isGroupAbsent: false });
  });
});

it('skips an occurrence that an edit assigns to an absent member', async () => {
  const fixture = await createAssignedFixture('rotation', 1);
  await setAbsence(fixture, fixture.creatorId, 0, 2);

  await editOccurrence(fixture, { assignment: { mode: 'rotation', userIds: [fixture.creatorId] } });

  expect(await getTask(fixture)).toMatchObject({ status: 'closed', isSkipped: true });
});

it('gives a turn that was reopened during an absence to the member who returns', async () => {
  const fixture = await createAssignedFixture('rotation', 1);
  await setAbsence(fixture, fixture.userIds[0], 0, 2);
  await runAsAdmin(fixture, 'reopenTask');

  await clearAbsence(fixture, fixture.userIds[0]);

  expect(await listEnrolleeIndexes(fixture)).toEqual([[0]]);
});
