import { hasErrorCode, type DomainError } from '@tallystar/domain';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { describeError } from '../../../errors/errorMessages';
import { useIsManaged } from '../../../hooks/common/useIsManaged';
import { useCreatorName } from '../../../hooks/groups/useCreatorName';
import { useGroup } from '../../../hooks/groups/useGroup';
import { rootNavigationRef } from '../../../routes/navigationRef';
import { Notice } from '../../ui/Notice/Notice';

interface PlanLimitNoticeProps {
  groupId: string;
  error: Parameters<typeof describeError>[0];
  /** Called before the Plan screen opens. A sheet closes itself here. */
  onNavigate?: () => void;
}

export function isPlanLimitError(error: DomainError | null | undefined): boolean {
  return hasErrorCode(error, 'OPEN_TASK_LIMIT', 'PREMIUM_REQUIRED', 'CALENDAR_EXPORT_LIMIT');
}

/** Explains a limit of the free plan. It leads the creator to Plan, and names them to other adults. */
export function PlanLimitNotice({
  groupId,
  error,
  onNavigate,
}: PlanLimitNoticeProps): ReactElement {
  const { isCreator } = useGroup(groupId);
  const isManaged = useIsManaged();
  const creatorName = useCreatorName(groupId);

  function openPlan(): void {
    onNavigate?.();
    // The content of a sheet has no navigation context.
    rootNavigationRef.navigate('Plan', { groupId });
  }

  if (isManaged) {
    return <Notice tone="warning" text="Your group has no room for more of these right now." />;
  }
  return (
    <Notice
      tone="warning"
      icon={Sparkles}
      title={describeError(error)}
      text={
        isCreator
          ? 'Upgrade once, and the whole group gets Premium.'
          : `${creatorName} can upgrade this group to Premium.`
      }
      action={isCreator ? { label: 'See Premium', onPress: openPlan } : undefined}
    />
  );
}
