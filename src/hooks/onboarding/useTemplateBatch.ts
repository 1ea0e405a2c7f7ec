import type { CommandInput, DomainError } from '@tallystar/domain';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { selectEntriesOfType } from '../../redux/outbox/outboxSelectors';
import type { RootState } from '../../redux/store';
import { useCommand } from '../actions/useCommand';
import { useAppSelector } from '../common/storeHooks';

type AddCommandName = 'addTask' | 'addReward';

export type TemplateStatus = 'available' | 'selected' | 'pending' | 'added';

export interface TemplateBatch {
  getStatus(title: string): TemplateStatus;
  toggleTemplate(title: string): void;
  selectedCount: number;
  /** The templates that are selected or sent, and not yet among `existingTitles`. */
  unlistedCount: number;
  /** Adds the selection in order, and resolves to false at the first failure or unknown outcome. */
  addSelection(): Promise<boolean>;
  isAdding: boolean;
  error: DomainError | null;
}

interface TemplateBatchOptions<Name extends AddCommandName> {
  groupId: string;
  inputs: CommandInput<Name>[];
  existingTitles: string[];
  /** Adjusts the selected inputs to each other before they are sent. */
  prepareSelection?(inputs: CommandInput<Name>[]): CommandInput<Name>[];
}

function selectPendingTitles(state: RootState, name: AddCommandName, groupId: string): string[] {
  return selectEntriesOfType(state, 'command')
    .filter(({ status }) => status !== 'failed')
    .flatMap(({ content: { request } }) =>
      request.name === name && request.input.groupId === groupId ? request.input.title : [],
    );
}

/**
 * Adds several templates, each identified by its title. One that is in the group or in the outbox
 * cannot be selected, so neither a lost reply nor a second visit adds it twice.
 */
export function useTemplateBatch<Name extends AddCommandName>(
  name: Name,
  { groupId, inputs, existingTitles, prepareSelection }: TemplateBatchOptions<Name>,
): TemplateBatch {
  const command = useCommand(name, { errorDisplay: 'inline' });
  const pendingTitles = useAppSelector(
    state => selectPendingTitles(state, name, groupId),
    shallowEqual,
  );
  const [selectedTitles, setSelectedTitles] = useState<string[]>([]);
  // A reply can precede the listener's update of `existingTitles`.
  const [confirmedTitles, setConfirmedTitles] = useState<string[]>([]);

  function getStatus(title: string): TemplateStatus {
    if (existingTitles.includes(title) || confirmedTitles.includes(title)) {
      return 'added';
    }
    if (pendingTitles.includes(title)) {
      return 'pending';
    }
    return selectedTitles.includes(title) ? 'selected' : 'available';
  }

  function toggleTemplate(title: string): void {
    setSelectedTitles(titles =>
      titles.includes(title) ? titles.filter(other => other !== title) : [...titles, title],
    );
  }

  const selectedInputs = inputs.filter(({ title }) => getStatus(title) === 'selected');

  async function addSelection(): Promise<boolean> {
    for (const input of prepareSelection?.(selectedInputs) ?? selectedInputs) {
      const { isSuccess } = await command.run(input);
      if (!isSuccess) {
        return false;
      }
      setConfirmedTitles(titles => [...titles, input.title]);
    }
    return true;
  }

  return {
    getStatus,
    toggleTemplate,
    selectedCount: selectedInputs.length,
    unlistedCount: inputs.filter(
      ({ title }) => getStatus(title) !== 'available' && !existingTitles.includes(title),
    ).length,
    addSelection,
    isAdding: command.isRunning,
    error: command.error,
  };
}
