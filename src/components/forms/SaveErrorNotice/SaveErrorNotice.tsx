import type { DomainError } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { describeError } from '../../../errors/errorMessages';
import { isPlanLimitError, PlanLimitNotice } from '../../plans/PlanLimitNotice/PlanLimitNotice';
import { Notice } from '../../ui/Notice/Notice';

interface SaveErrorNoticeProps {
  groupId: string;
  error: DomainError;
  /** Called before the Plan screen opens. */
  onNavigate?: () => void;
}

/** The failure of a command that the group's plan can reject. */
export function SaveErrorNotice({
  groupId,
  error,
  onNavigate,
}: SaveErrorNoticeProps): ReactElement {
  return isPlanLimitError(error) ? (
    <PlanLimitNotice groupId={groupId} error={error} onNavigate={onNavigate} />
  ) : (
    <Notice tone="danger" text={describeError(error)} />
  );
}
