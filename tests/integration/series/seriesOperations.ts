import { HOUR_MS, listDays } from '@tallystar/domain';
import { joinWithCurrentCode } from '../groups/groupFixtures';
import { removeAssignee, setAssignees } from './rotationModel';
import {
  clearAbsence,
  editOccurrence,
  getCurrentTask,
  getDayAt,
  getTimeAt,
  runAsAdmin,
  runAsUser,
  setAbsence,
} from './seriesFixtures';
import { isUserAbsent, setPremium } from './seriesModel';

// An operation sends real commands and updates the model. It returns false where it does not apply.
// `step` has the random values: `index` selects among options, and `dayCount` is a duration.

function selectItem(items, { index }) {
  return items[index % items.length];
}

function isActive({ now }, task) {
  return task.status === 'open' && task.deadline > now;
}

function getAbsenceUserId(model, step) {
  const userIds = model.unstableIds.filter(userId => !model.formerIds.includes(userId));
  return selectItem([...userIds, ...userIds, null], step);
}

function removePlannedDays(model, userId) {
  const today = getDayAt(model.dayIndex);
  model.absentDays = model.absentDays.filter(entry => entry.userId !== userId || entry.day < today);
}

export const SERIES_OPERATIONS = {
  async completeTask(model, { task }) {
    const [userId] = task.enrolledUserIds;
    if (!userId || task.dueDayStartAt > model.now) {
      return false;
    }
    await runAsUser(model, userId, 'completeTask', { taskId: task.id });
  },

  async takeOffer(model, { task, rotation }, step) {
    const [holderId] = task.enrolledUserIds;
    const userId = selectItem(
      model.userIds.filter(id => id !== holderId && !model.formerIds.includes(id)),
      step,
    );
    if (
      !rotation ||
      !holderId ||
      !isActive(model, task) ||
      isUserAbsent(model, userId, task.dueDay)
    ) {
      return false;
    }
    await runAsUser(model, holderId, 'setEnrollmentOffer', { taskId: task.id, isOffered: true });
    await runAsUser(model, userId, 'enrollInTask', { taskId: task.id });
    rotation.task = await getCurrentTask(task);
  },

  async skipOccurrence(model, { task }) {
    if (!isActive(model, task)) {
      return false;
    }
    await runAsAdmin(model, 'skipOccurrence', { taskId: task.id });
  },

  async editDeadline(model, { task }, step) {
    if (task.deadline <= model.now) {
      return false;
    }
    const scope = selectItem(['series', 'occurrence'], step);
    const deadline = task.dueDayStartAt + selectItem([17, 19, 21], step) * HOUR_MS;
    await editOccurrence(model, { scope, deadline }, task.id);
  },

  async pauseOrResume(model, { seriesId, series }, { dayCount }) {
    if (series.pauseReason === 'admin' && model.isPremium) {
      await runAsAdmin(model, 'resumeSeries', { seriesId });
    } else {
      const resumeAt = getTimeAt(model.dayIndex + dayCount, '00:00');
      await runAsAdmin(model, 'pauseSeries', { seriesId, resumeAt });
    }
  },

  async setAbsence(model, _, step) {
    const userId = getAbsenceUserId(model, step);
    const firstIndex = model.dayIndex + step.dayOffset;
    const lastIndex = firstIndex + step.dayCount - 1;
    await setAbsence(model, userId, firstIndex, lastIndex);
    if (lastIndex >= model.dayIndex || model.absenceStarts.get(userId) === firstIndex) {
      removePlannedDays(model, userId);
      model.absenceStarts.set(userId, firstIndex);
    }
    model.absentDays.push(
      ...listDays(getDayAt(firstIndex), getDayAt(lastIndex)).map(day => ({ userId, day })),
    );
  },

  async clearAbsence(model, _, step) {
    await clearAbsence(model, getAbsenceUserId(model, step));
    removePlannedDays(model, getAbsenceUserId(model, step));
  },

  async removeMember(model, _, step) {
    const userId = selectItem(model.unstableIds, step);
    if (model.formerIds.includes(userId)) {
      return false;
    }
    await runAsAdmin(model, 'removeMember', { userId });
    model.formerIds.push(userId);
    model.seriesModels.forEach(({ rotation }) => rotation && removeAssignee(rotation, userId));
  },

  async restoreMembers(model) {
    for (const userId of model.formerIds.splice(0)) {
      await joinWithCurrentCode(model, userId);
    }
    for (const { task, assignment, rotation } of model.seriesModels) {
      await editOccurrence(model, { assignment }, task.id);
      if (rotation) {
        setAssignees(rotation, assignment.userIds);
      }
    }
  },

  async lapsePlan(model, _, { dayCount }) {
    await setPremium(model, false);
    model.renewalDayIndex = model.dayIndex + dayCount;
  },

  async startOutage(model, _, { dayCount }) {
    model.outageEndAt = getTimeAt(model.dayIndex + dayCount, '12:00');
  },
};
