import type { Group, Membership } from '../groups';
import type { AddTaskInput, EditableTaskFields } from '../tasks';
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

/** Each child has their own routine. Several children take turns at a task for one person. */
function listFamilyTasks({ group, members, now }: SetupContext): SetupTask[] {
  const childIds = members.filter(({ isManaged }) => isManaged).map(({ userId }) => userId);
  const childTasks = listTemplateFields('children').map((fields): SetupTask => {
    const task = buildTaskFromTemplate(fields, group, now);
    if (childIds.length === 0) {
      return task;
    }
    const mode = fields.maxEnrollees === 1 && childIds.length > 1 ? 'rotation' : 'all';
    return { ...task, assignment: { mode, userIds: childIds } };
  });
  const sharedTasks = listTemplateFields('family')
    .filter(({ schedule }) => schedule !== null)
    .map(fields => buildTaskFromTemplate(fields, group, now));
  return [...childTasks, ...sharedTasks];
}

/** Flatmates are usually still to accept their invitations, so each rotation takes them in later. */
function listFlatShareTasks({ group, now }: SetupContext): SetupTask[] {
  return listTemplateFields('flatShare').map(fields => ({
    ...buildTaskFromTemplate(fields, group, now),
    assignment: { mode: 'rotation', userIds: group.memberIds },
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
