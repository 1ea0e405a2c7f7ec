import { TASK_DEFINITIONS, type TaskDefinition } from './taskDefinitions';
import type { TaskTemplateFields, Template } from './template';

function buildTaskFields({
  emoji,
  title,
  stars,
  schedule,
  subtaskTitles = [],
  maxEnrollees = 1,
  photoRequired = false,
}: TaskDefinition): TaskTemplateFields {
  return {
    emoji,
    title,
    description: '',
    stars,
    schedule: schedule ?? null,
    maxEnrollees,
    photoRequired,
    subtasks: subtaskTitles.map((subtaskTitle, index) => ({
      id: `subtask-${index + 1}`,
      title: subtaskTitle,
      photoRequired: false,
    })),
  };
}

export const TASK_TEMPLATE_CATALOG: Template<TaskTemplateFields>[] = Object.entries(
  TASK_DEFINITIONS,
).map(([id, definition]) => ({
  id,
  categories: definition.categories,
  fields: buildTaskFields(definition),
}));
