import type { DomainError } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { describeError } from '../../../errors/errorMessages';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { isPlanLimitError, PlanLimitNotice } from '../../plans/PlanLimitNotice/PlanLimitNotice';
import { Notice } from '../../ui/Notice/Notice';

interface SaveErrorNoticeProps {
  groupId: string;
  error: DomainError;
  /** Called before the Plan screen opens. */
  onNavigate?: () => void;
}

/** A command's failure or unknown outcome. A plan limit links to the Plan screen. */
export function SaveErrorNotice({
  groupId,
  error,
  onNavigate,
}: SaveErrorNoticeProps): ReactElement {
  const isOutcomeUnknown = error.code === 'OUTCOME_UNKNOWN';
  // A notice announces itself only with tone=danger.
  useAnnouncement(isOutcomeUnknown ? [describeError(error)] : []);

  return isPlanLimitError(error) ? (
    <PlanLimitNotice groupId={groupId} error={error} onNavigate={onNavigate} />
  ) : (
    <Notice tone={isOutcomeUnknown ? 'warning' : 'danger'} text={describeError(error)} />
  );
}
