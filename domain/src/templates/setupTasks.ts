import type { Group, Membership } from '../groups';
import type { AddTaskInput, Assignment, EditableTaskFields } from '../tasks';
import { buildTaskFromTemplate } from './buildTaskFromTemplate';
import { TASK_TEMPLATE_CATALOG } from './taskTemplateCatalog';
import type { GroupType, TaskTemplateFields, TemplateCategory } from './template';

const CLUB_DEADLINE_HOUR = 21;

export type SetupTask = EditableTaskFields & Pick<AddTaskInput, 'includesNewMembers'>;

interface SetupContext {
  group: Group;
  members: Membership[];
  /** The ISO weekday on which a club meets. */
  meetingWeekday: number;
  now: number;
}

function listTemplateFields(category: TemplateCategory): TaskTemplateFields[] {
  return TASK_TEMPLATE_CATALOG.filter(({ categories }) => categories.includes(category)).map(
    ({ fields }) => fields,
  );
}

/** `taskIndex` shifts the order, so that the first turns go to different members. */
function buildRotation(userIds: string[], taskIndex: number): Assignment {
  const offset = taskIndex % userIds.length;
  return { mode: 'rotation', userIds: [...userIds.slice(offset), ...userIds.slice(0, offset)] };
}

/** Each child has their own routine. Several children take turns at a task for one person. */
function listFamilyTasks({ group, members, now }: SetupContext): SetupTask[] {
  const childIds = members.filter(({ isManaged }) => isManaged).map(({ userId }) => userId);
  const childTasks = listTemplateFields('children').map((fields, index): SetupTask => {
    const task = buildTaskFromTemplate(fields, group, now);
    if (childIds.length === 0) {
      return task;
    }
    return fields.maxEnrollees === 1 && childIds.length > 1
      ? { ...task, assignment: buildRotation(childIds, index) }
      : { ...task, assignment: { mode: 'all', userIds: childIds } };
  });
  const sharedTasks = listTemplateFields('family').map(fields =>
    buildTaskFromTemplate(fields, group, now),
  );
  return [...childTasks, ...sharedTasks];
}

/** Flatmates are usually still to accept their invitations, so each rotation takes them in later. */
function listFlatShareTasks({ group, now }: SetupContext): SetupTask[] {
  return listTemplateFields('flatShare').map((fields, index) => ({
    ...buildTaskFromTemplate(fields, group, now),
    assignment: buildRotation(group.memberIds, index),
    includesNewMembers: true,
    approvalRequired: false,
    photoRequired: false,
  }));
}

function listClubTasks({ group, meetingWeekday, now }: SetupContext): SetupTask[] {
  const schedule: TaskTemplateFields['schedule'] = {
    frequency: 'weekly',
    interval: 1,
    weekdays: [meetingWeekday],
    hour: CLUB_DEADLINE_HOUR,
  };
  return listTemplateFields('club').map(fields =>
    buildTaskFromTemplate({ ...fields, schedule }, group, now),
  );
}

const TASK_LISTERS: Record<GroupType, (context: SetupContext) => SetupTask[]> = {
  family: listFamilyTasks,
  flatShare: listFlatShareTasks,
  club: listClubTasks,
};

/** The tasks that the setup offers, scheduled and assigned for `groupType`. */
export function listSetupTasks(groupType: GroupType, context: SetupContext): SetupTask[] {
  return TASK_LISTERS[groupType](context);
}
