import { addMember } from '../support/testBackend';
import {
  createAssignedFixture,
  editOccurrence,
  getSeries,
  listEnrolleeIndexes,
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
