import { DAY_MS } from '@tallystar/domain';
import { TASK_DEFAULTS } from '../../support/scenarios';
import { addRedemption } from '../groups/groupFixtures';
import {
  addMember,
  addReward,
  addTask,
  createTestGroup,
  earnStars,
  enrollAndSubmit,
  listDocuments,
  runCommand,
  setSubscription,
} from '../support/testBackend';
import { TOMORROW } from '../support/times';
import { DAILY_RECURRENCE } from '../tasks/taskFixtures';

const NEXT_WEEK = Date.now() + 7 * DAY_MS;

let group, groupId, creatorId;

beforeEach(async () => {
  group = await createTestGroup();
  ({ groupId, creatorId } = group);
});

async function addTaskTarget(deadline = NEXT_WEEK) {
  return { groupId, targetType: 'taskDeadline', targetId: await addTask(group, { deadline }) };
}

async function addFulfillmentTarget() {
  await earnStars(group, creatorId, 10);
  return { groupId, targetType: 'fulfillment', targetId: await addRedemption(group, creatorId) };
}

function reserveExport(userId, target, options = {}) {
  return runCommand(userId, 'reserveCalendarExport', target, options);
}

async function exportNewTask(options = {}) {
  const target = await addTaskTarget();
  await reserveExport(creatorId, target, options);
  return target;
}

describe('reserveCalendarExport', () => {
  it('records an exporter once', async () => {
    const target = await exportNewTask();

    await reserveExport(creatorId, target);

    expect(await listDocuments('calendarExports', { groupId })).toMatchObject([
      { ...target, userIds: [creatorId] },
    ]);
  });

  it('rejects a task without a deadline', async () => {
    await expect(reserveExport(creatorId, await addTaskTarget(null))).rejects.toMatchObject({
      code: 'TARGET_FINISHED',
    });
  });

  it('rejects an archived task', async () => {
    const target = await addTaskTarget();
    await runCommand(creatorId, 'archiveTask', { groupId, taskId: target.targetId });

    await expect(reserveExport(creatorId, target)).rejects.toMatchObject({
      code: 'TARGET_FINISHED',
    });
  });

  it('rejects a fulfillment to a member', async () => {
    const memberId = await addMember(group);

    await expect(reserveExport(memberId, await addFulfillmentTarget())).rejects.toMatchObject({
      code: 'FORBIDDEN',
    });
  });

  it('deletes the exports of finished targets', async () => {
    const { targetId } = await exportNewTask();
    await runCommand(creatorId, 'closeTask', { groupId, taskId: targetId });

    const newTarget = await exportNewTask();

    expect(await listDocuments('calendarExports', { groupId })).toMatchObject([newTarget]);
  });
});

describe('releaseCalendarExport', () => {
  it("keeps another member's export of the item", async () => {
    const memberId = await addMember(group);
    const target = await exportNewTask();
    await reserveExport(memberId, target);

    await runCommand(creatorId, 'releaseCalendarExport', target);

    expect(await listDocuments('calendarExports', { groupId })).toMatchObject([
      { userIds: [memberId] },
    ]);
  });

  it('accepts an item that was never exported', async () => {
    await runCommand(creatorId, 'releaseCalendarExport', await addTaskTarget());

    expect(await listDocuments('calendarExports', { groupId })).toEqual([]);
  });
});

describe('the free limit of 3 items', () => {
  // Each test exports its own third item.
  beforeEach(async () => {
    await exportNewTask();
    await exportNewTask();
  });

  async function expectFourthExportToSucceed(options = {}) {
    const { targetId } = await exportNewTask(options);
    expect(await listDocuments('calendarExports', { targetId })).toHaveLength(1);
  }

  it('rejects a fourth item', async () => {
    await exportNewTask();

    await expect(exportNewTask()).rejects.toMatchObject({
      code: 'CALENDAR_EXPORT_LIMIT',
      details: { maxCalendarExports: 3 },
    });
  });

  it('lets another member export one of the 3', async () => {
    const memberId = await addMember(group);
    const target = await exportNewTask();

    await reserveExport(memberId, target);

    expect(await listDocuments('calendarExports', target)).toMatchObject([
      { userIds: [creatorId, memberId] },
    ]);
  });

  it('does not apply to a premium group', async () => {
    await exportNewTask();
    await setSubscription(creatorId);

    await expectFourthExportToSucceed();
  });

  it('stops counting an item that its last exporter removed', async () => {
    await runCommand(creatorId, 'releaseCalendarExport', await exportNewTask());

    await expectFourthExportToSucceed();
  });

  it('stops counting a completed task', async () => {
    const { targetId } = await exportNewTask();
    await runCommand(
      creatorId,
      'approveEnrollment',
      await enrollAndSubmit(group, targetId, creatorId),
    );

    await expectFourthExportToSucceed();
  });

  describe("with a member's export of a task for 2 enrollees", () => {
    let memberId, decision;

    beforeEach(async () => {
      memberId = await addMember(group);
      const targetId = await addTask(group, { deadline: NEXT_WEEK, maxEnrollees: 2 });
      await reserveExport(memberId, { groupId, targetType: 'taskDeadline', targetId });
      decision = await enrollAndSubmit(group, targetId, memberId);
    });

    it('stops counting it when the member is approved', async () => {
      await runCommand(creatorId, 'approveEnrollment', decision);

      await expectFourthExportToSucceed();
    });

    it('stops counting it when the member withdraws', async () => {
      await runCommand(memberId, 'retractSubmission', decision);
      await runCommand(memberId, 'withdrawEnrollment', decision);

      await expectFourthExportToSucceed();
    });
  });

  describe('with a series as the third item', () => {
    let seriesId;

    beforeEach(async () => {
      seriesId = await addTask(group, { deadline: NEXT_WEEK, recurrence: DAILY_RECURRENCE });
      await reserveExport(creatorId, { groupId, targetType: 'taskSeries', targetId: seriesId });
    });

    it('counts it after its first occurrence', async () => {
      await runCommand(creatorId, 'skipOccurrence', { groupId, taskId: seriesId });

      await expect(exportNewTask()).rejects.toMatchObject({ code: 'CALENDAR_EXPORT_LIMIT' });
    });

    it('stops counting it when it ends', async () => {
      await runCommand(creatorId, 'endSeries', { groupId, seriesId });

      await expectFourthExportToSucceed();
    });
  });

  it('stops counting a task whose deadline was removed', async () => {
    const { targetId } = await exportNewTask();
    await runCommand(creatorId, 'editTask', {
      ...TASK_DEFAULTS,
      groupId,
      taskId: targetId,
      deadline: null,
    });

    await expectFourthExportToSucceed();
  });

  it('stops counting a reward at its expiry', async () => {
    const targetId = await addReward(group, { expiresAt: TOMORROW });
    await reserveExport(creatorId, { groupId, targetType: 'rewardExpiry', targetId });

    await expectFourthExportToSucceed({ now: TOMORROW });
  });

  it('stops counting a fulfilled redemption', async () => {
    const target = await addFulfillmentTarget();
    await reserveExport(creatorId, target);
    await runCommand(creatorId, 'fulfillRedemption', { groupId, redemptionId: target.targetId });

    await expectFourthExportToSucceed();
  });
});
