import { listEnrolleeIds } from '@tallystar/domain';
import { collectOutcomes } from '../support/testBackend';
import {
  getEnrollment,
  getTask,
  listGroupNotifications,
  runAsCreator,
  runAsMember,
  submitWork,
} from '../tasks/taskFixtures';
import {
  addAssignedTask,
  addOtherMember,
  completeWork,
  createAssignedFixture,
} from './enrollmentFixtures';

let assignee, otherMember;

beforeEach(async () => {
  assignee = await createAssignedFixture();
  otherMember = await addOtherMember(assignee);
});

function setOffer(isOffered) {
  return runAsMember({ ...assignee, isOffered }, 'setEnrollmentOffer');
}

function reassignWork() {
  return runAsCreator({ ...assignee, newUserId: otherMember.userId }, 'reassignEnrollment');
}

it('fails with ENROLLMENT_ASSIGNED when the assignee leaves', async () => {
  await expect(runAsMember(assignee, 'withdrawEnrollment')).rejects.toMatchObject({
    code: 'ENROLLMENT_ASSIGNED',
  });
});

describe('offered work', () => {
  beforeEach(() => setOffer(true));

  it('stays with the assignee', async () => {
    expect(await getTask(assignee)).toMatchObject({
      enrolledUserIds: [assignee.userId],
      offeredUserIds: [assignee.userId],
    });
  });

  it('is announced to the members who can take it', async () => {
    const notifications = await listGroupNotifications(assignee, 'enrollmentOffered');

    expect(notifications.map(({ userId }) => userId).sort()).toEqual(
      [assignee.creatorId, otherMember.userId].sort(),
    );
  });

  it.each([
    ['enrollInTask', 'enrolled'],
    ['completeTask', 'submitted'],
  ])('passes to the member who sends %s', async (name, state) => {
    await runAsMember(otherMember, name);

    expect(await getEnrollment(otherMember)).toMatchObject({ state });
    expect(await getEnrollment(assignee)).toMatchObject({ state: 'withdrawn' });
  });

  it('notifies the assignee once it is taken', async () => {
    await runAsMember(otherMember, 'enrollInTask');

    expect(await listGroupNotifications(assignee, 'offerTaken')).toMatchObject([
      { userId: assignee.userId, actorId: otherMember.userId },
    ]);
  });

  it('is no longer announced once it is taken', async () => {
    await runAsMember(otherMember, 'enrollInTask');

    expect(await listGroupNotifications(assignee, 'enrollmentOffered')).toEqual([]);
  });

  it('is no longer announced once its task is closed', async () => {
    await runAsCreator(assignee, 'closeTask');

    expect(await listGroupNotifications(assignee, 'enrollmentOffered')).toEqual([]);
  });

  it.each([
    ['cancels the offer', () => setOffer(false)],
    ['submits it', () => completeWork(assignee)],
  ])('cannot be taken after the assignee %s', async (_, endOffer) => {
    await endOffer();

    await expect(runAsMember(otherMember, 'enrollInTask')).rejects.toMatchObject({
      code: 'TASK_FULL',
    });
  });

  it('goes to one of two members who take it at once', async () => {
    const outcomes = await collectOutcomes([
      runAsMember(otherMember, 'enrollInTask'),
      runAsCreator(assignee, 'enrollInTask'),
    ]);

    const { enrolledUserIds } = await getTask(assignee);
    expect([
      { outcomes: ['OK', 'TASK_FULL'], enrolledUserIds: [otherMember.userId] },
      { outcomes: ['TASK_FULL', 'OK'], enrolledUserIds: [assignee.creatorId] },
    ]).toContainEqual({ outcomes, enrolledUserIds });
  });
});

describe('reassignEnrollment', () => {
  it('replaces the assignee, also on a closed task', async () => {
    await runAsCreator(assignee, 'closeTask');

    await reassignWork();

    expect(await getTask(assignee)).toMatchObject({ enrolledUserIds: [otherMember.userId] });
  });

  it('notifies both members', async () => {
    await reassignWork();

    expect(await listGroupNotifications(assignee, 'enrollmentReleased')).toMatchObject([
      { userId: assignee.userId },
    ]);
    expect(await listGroupNotifications(assignee, 'enrollmentReassigned')).toMatchObject([
      { userId: otherMember.userId },
    ]);
  });

  it('has one winner when it races a submission', async () => {
    const outcomes = await collectOutcomes([reassignWork(), submitWork(assignee)]);

    const enrolleeIds = listEnrolleeIds(await getTask(assignee));
    expect([
      { outcomes: ['OK', 'NOT_ENROLLED'], enrolleeIds: [otherMember.userId] },
      { outcomes: ['NOT_ENROLLED', 'OK'], enrolleeIds: [assignee.userId] },
    ]).toContainEqual({ outcomes, enrolleeIds });
  });
});

describe('a task of two assignees, one of whom is approved', () => {
  let unfinishedWork;

  beforeEach(async () => {
    const assignment = { mode: 'all', userIds: [assignee.userId, otherMember.userId] };
    unfinishedWork = await addAssignedTask(assignee, { assignment, approvalRequired: false });
    await completeWork({ ...unfinishedWork, userId: otherMember.userId });
  });

  it('closes when an admin releases the other', async () => {
    await runAsCreator(unfinishedWork, 'withdrawEnrollment');

    expect(await getTask(unfinishedWork)).toMatchObject({ status: 'closed' });
  });

  it('sends notifyEnrollees only to the other', async () => {
    await runAsCreator(unfinishedWork, 'notifyEnrollees');

    expect(await listGroupNotifications(assignee, 'completionRequested')).toMatchObject([
      { userId: assignee.userId },
    ]);
  });

  it('fails a second notifyEnrollees with RATE_LIMITED', async () => {
    await runAsCreator(unfinishedWork, 'notifyEnrollees');

    await expect(runAsCreator(unfinishedWork, 'notifyEnrollees')).rejects.toMatchObject({
      code: 'RATE_LIMITED',
    });
  });
});
