import {
  addMember,
  collectOutcomes,
  enrollAndSubmit,
  getStarBalance,
  runCommand,
} from '../support/testBackend';
import {
  createApprovedFixture,
  createSubmittedFixture,
  createTaskFixture,
  getEnrollment,
  rejectWork,
  runAsCreator,
  runAsMember,
  submitWork,
} from '../tasks/taskFixtures';

describe('outdated decisions', () => {
  const STALE_ERROR = { code: 'STALE_SUBMISSION' };

  it('fails to approve submission 1 after submission 2 was sent', async () => {
    const fixture = await createSubmittedFixture();
    await rejectWork(fixture);
    await submitWork(fixture);

    await expect(
      runAsCreator({ ...fixture, submissionNumber: 1 }, 'approveEnrollment'),
    ).rejects.toMatchObject(STALE_ERROR);
    expect(await getStarBalance(fixture, fixture.userId)).toBe(0);
  });

  it('fails to approve a retracted submission', async () => {
    const fixture = await createSubmittedFixture();
    await runAsMember(fixture, 'retractSubmission');

    await expect(runAsCreator(fixture, 'approveEnrollment')).rejects.toMatchObject(STALE_ERROR);
  });

  it('fails to reject an approved submission', async () => {
    const fixture = await createApprovedFixture();

    await expect(rejectWork(fixture)).rejects.toMatchObject(STALE_ERROR);
  });

  it('applies one decision when one admin approves while another rejects', async () => {
    const fixture = await createSubmittedFixture({ stars: 20 });
    const adminId = await addMember(fixture, { role: 'admin' });

    const outcomes = await collectOutcomes([
      runCommand(adminId, 'approveEnrollment', fixture),
      rejectWork(fixture),
    ]);

    const { state } = await getEnrollment(fixture);
    const starBalance = await getStarBalance(fixture, fixture.userId);
    expect([
      { outcomes: ['OK', 'STALE_SUBMISSION'], state: 'approved', starBalance: 20 },
      { outcomes: ['STALE_SUBMISSION', 'OK'], state: 'enrolled', starBalance: 0 },
    ]).toContainEqual({ outcomes, state, starBalance });
  });
});

describe("an admin's own submission", () => {
  async function createOwnSubmissionFixture() {
    const fixture = await createTaskFixture();
    return { ...fixture, ...(await enrollAndSubmit(fixture, fixture.taskId, fixture.creatorId)) };
  }

  it('lets the only admin approve it, and records who decided', async () => {
    const fixture = await createOwnSubmissionFixture();
    const now = Date.now();

    await runAsCreator(fixture, 'approveEnrollment', { now });

    expect(await getEnrollment(fixture)).toMatchObject({
      decidedBy: fixture.creatorId,
      history: [{ type: 'submitted' }, { type: 'approved', actorId: fixture.creatorId, at: now }],
    });
  });

  it.each(['approveEnrollment', 'rejectEnrollment'])(
    'rejects %s when the group has another admin',
    async name => {
      const fixture = await createOwnSubmissionFixture();
      await addMember(fixture, { role: 'admin' });

      await expect(runAsCreator({ ...fixture, reason: 'blurry' }, name)).rejects.toMatchObject({
        code: 'SELF_APPROVAL',
      });
    },
  );
});
