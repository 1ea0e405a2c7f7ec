import { addMember } from '../support/testBackend';
import {
  addSeries,
  createAssignedFixture,
  createGroupFixture,
  editOccurrence,
  getSeries,
  listEnrolleeIndexes,
  listNotifiedUserIds,
  runJobsDaily,
} from './seriesFixtures';

async function listAssigneeIds(fixture) {
  return (await getSeries(fixture)).assignment.userIds;
}

it('leaves a new member out of an ordinary rotation', async () => {
  const fixture = await createAssignedFixture('rotation', 2);

  await addMember(fixture);

  expect(await listAssigneeIds(fixture)).toEqual(fixture.userIds);
});

describe('a rotation with includesNewMembers', () => {
  let fixture;

  beforeEach(async () => {
    fixture = await createAssignedFixture('rotation', 1, { includesNewMembers: true });
  });

  it('gives new members the turns after the current one', async () => {
    fixture.userIds.push(await addMember(fixture), await addMember(fixture));

    await runJobsDaily(fixture, 2);

    expect(await listEnrolleeIndexes(fixture)).toEqual([[0], [1], [2], [0]]);
  });

  it("lists a new member's turn in upcomingDates at once", async () => {
    const userId = await addMember(fixture);

    expect((await getSeries(fixture)).upcomingDates[0].userIds).toEqual([userId]);
  });

  it('includes two members who join concurrently', async () => {
    await Promise.all([addMember(fixture), addMember(fixture)]);

    expect(await listAssigneeIds(fixture)).toHaveLength(3);
  });

  it('includes the members who join before and after an edit of the title', async () => {
    const earlierUserId = await addMember(fixture);
    await editOccurrence(fixture, { title: 'Dishes' });

    const laterUserId = await addMember(fixture);

    expect(await listAssigneeIds(fixture)).toEqual([
      ...fixture.userIds,
      earlierUserId,
      laterUserId,
    ]);
  });

  it('includes no new member after an edit of the assignment', async () => {
    const userIds = [fixture.creatorId, ...fixture.userIds];
    await editOccurrence(fixture, { assignment: { mode: 'rotation', userIds } });

    await addMember(fixture);

    expect(await listAssigneeIds(fixture)).toEqual(userIds);
  });
});

describe('three rotations that two members join later', () => {
  let group, fixtures;

  beforeEach(async () => {
    group = await createGroupFixture(1);
    const assignment = { mode: 'rotation', userIds: group.userIds };
    fixtures = [];
    for (const now of [group.now, group.now + 1, group.now + 2]) {
      fixtures.push(await addSeries({ ...group, now }, { assignment, includesNewMembers: true }));
    }
    group.userIds.push(await addMember(group), await addMember(group));
  });

  it('give each member one turn a day', async () => {
    await runJobsDaily(group, 1);

    expect(await Promise.all(fixtures.map(listEnrolleeIndexes))).toEqual([
      [[0], [1], [2]],
      [[1], [2], [0]],
      [[2], [0], [1]],
    ]);
  });

  it('notify each new member of their current turn', async () => {
    const userIds = await listNotifiedUserIds(group, 'turnAssigned');

    expect(userIds.sort()).toEqual(group.userIds.slice(1).sort());
  });

  it('notify the previous holder of each turn that a new member takes over', async () => {
    const [holderId] = group.userIds;

    expect(await listNotifiedUserIds(group, 'offerTaken')).toEqual([holderId, holderId]);
  });
});
