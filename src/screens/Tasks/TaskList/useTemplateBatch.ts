import type { Template, TemplateFields } from '@tallystar/domain';
import { useState } from 'react';
import { useAsyncAction, type AsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useServices } from '../../../hooks/common/useServices';

interface TemplateBatch {
  /** The templates that are ticked and not yet added. */
  selectedIds: string[];
  addedIds: string[];
  toggleTemplate(templateId: string): void;
  /** Adds the selection in order and stops at the first failure. Another run adds the rest. */
  addition: AsyncAction<[], void>;
}

export function useTemplateBatch(
  groupId: string,
  templates: Template<TemplateFields>[],
): TemplateBatch {
  const { commands } = useServices();
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const [addedIds, setAddedIds] = useState<string[]>([]);
  const selectedIds = tickedIds.filter(id => !addedIds.includes(id));

  // The requestId is derived, so repeating a request whose reply was lost adds no duplicate, even
  // after the sheet was closed or the app restarted.
  function addFromTemplate({ id, fields }: Template<TemplateFields>): Promise<unknown> {
    return 'cost' in fields
      ? commands.runCommand('addReward', { groupId, ...fields }, `${groupId}-reward-${id}`)
      : commands.runCommand('addTask', { groupId, ...fields }, `${groupId}-task-${id}`);
  }

  const addition = useAsyncAction(
    async () => {
      for (const template of templates.filter(({ id }) => selectedIds.includes(id))) {
        await addFromTemplate(template);
        setAddedIds(ids => [...ids, template.id]);
      }
    },
    { errorDisplay: 'inline', requiresConnection: true },
  );

  function toggleTemplate(templateId: string): void {
    setTickedIds(ids =>
      ids.includes(templateId) ? ids.filter(id => id !== templateId) : [...ids, templateId],
    );
  }

  return { selectedIds, addedIds, toggleTemplate, addition };
}
