import { joinWithCurrentCode } from '../groups/groupFixtures';
import { deleteAllTasks } from '../tasks/taskFixtures';
import {
  addSeries,
  approveWork,
  createGroupFixture,
  editOccurrence,
  listEnrolleeIndexes,
  runAsAdmin,
  runAsUser,
} from './seriesFixtures';

afterEach(deleteAllTasks);

describe("an occurrence for members 0 and 1, with member 0's work reassigned to member 2", () => {
  let fixture;

  beforeEach(async () => {
    const group = await createGroupFixture(3);
    const { userIds } = group;
    fixture = await addSeries(group, { assignment: { mode: 'all', userIds: userIds.slice(0, 2) } });
    await runAsAdmin(fixture, 'reassignEnrollment', { userId: userIds[0], newUserId: userIds[2] });
  });

  it('keeps the reassignment through a pause', async () => {
    await runAsAdmin(fixture, 'pauseSeries', { resumeAt: null });

    await runAsAdmin(fixture, 'resumeSeries');

    expect(await listEnrolleeIndexes(fixture)).toEqual([[1, 2]]);
  });

  it('does not enroll member 0 after a skip once member 2 is paid', async () => {
    await approveWork(fixture, fixture.userIds[2]);
    await runAsAdmin(fixture, 'skipOccurrence');

    await runAsAdmin(fixture, 'reopenTask');

    expect(await listEnrolleeIndexes(fixture)).toEqual([[1, 2]]);
  });

  it('drops member 1 when an edit removes them during a pause', async () => {
    await runAsAdmin(fixture, 'pauseSeries', { resumeAt: null });
    await editOccurrence(fixture, { assignment: { mode: 'all', userIds: [fixture.userIds[0]] } });

    await runAsAdmin(fixture, 'resumeSeries');

    expect(await listEnrolleeIndexes(fixture)).toEqual([[2]]);
  });

  it('drops member 1 when they leave and rejoin during a pause', async () => {
    await runAsAdmin(fixture, 'pauseSeries', { resumeAt: null });
    await runAsUser(fixture, fixture.userIds[1], 'leaveGroup');
    await joinWithCurrentCode(fixture, fixture.userIds[1]);

    await runAsAdmin(fixture, 'resumeSeries');

    expect(await listEnrolleeIndexes(fixture)).toEqual([[2]]);
  });
});
