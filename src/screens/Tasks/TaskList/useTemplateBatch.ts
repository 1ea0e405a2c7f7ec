import {
  buildTaskFromTemplate,
  type DomainError,
  type Group,
  type Template,
  type TemplateFields,
} from '@tallystar/domain';
import { useState } from 'react';
import { useCommand } from '../../../hooks/actions/useCommand';

interface TemplateBatch {
  /** The templates that are ticked and not yet added. */
  selectedIds: string[];
  addedIds: string[];
  toggleTemplate(templateId: string): void;
  /** Adds the selection in order, and resolves to false at the first failure. */
  addSelection(): Promise<boolean>;
  isAdding: boolean;
  error: DomainError | null;
}

export function useTemplateBatch(
  group: Group,
  templates: Template<TemplateFields>[],
): TemplateBatch {
  const addTask = useCommand('addTask', { errorDisplay: 'inline' });
  const addReward = useCommand('addReward', { errorDisplay: 'inline' });
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const [addedIds, setAddedIds] = useState<string[]>([]);
  const selectedIds = tickedIds.filter(id => !addedIds.includes(id));

  function addFromTemplate(fields: TemplateFields): Promise<{ isSuccess: boolean }> {
    return 'cost' in fields
      ? addReward.run({ groupId: group.id, ...fields })
      : addTask.run({ groupId: group.id, ...buildTaskFromTemplate(fields, group, Date.now()) });
  }

  async function addSelection(): Promise<boolean> {
    // In the order of ticking, so that a retry starts with the request whose outcome is unknown.
    const selection = selectedIds.flatMap(id => templates.filter(template => template.id === id));
    for (const { id, fields } of selection) {
      const { isSuccess } = await addFromTemplate(fields);
      if (!isSuccess) {
        return false;
      }
      setAddedIds(ids => [...ids, id]);
    }
    return true;
  }

  function toggleTemplate(templateId: string): void {
    setTickedIds(ids =>
      ids.includes(templateId) ? ids.filter(id => id !== templateId) : [...ids, templateId],
    );
  }

  return {
    selectedIds,
    addedIds,
    toggleTemplate,
    addSelection,
    isAdding: addTask.isRunning || addReward.isRunning,
    error: addTask.error ?? addReward.error,
  };
}
