import { hasPremiumLapsed, isPremiumGroup, type Group } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { useCreatorName } from '../../../hooks/groups/useCreatorName';
import { usePlanUsage } from '../../../hooks/plans/usePlanUsage';
import { PausedFeatureList } from './PausedFeatureList';
import { PlanComparison } from './PlanComparison';
import { PlanSummary } from './PlanSummary';
import { useCalendarExportCount } from './useCalendarExportCount';

interface GroupPlanOverviewProps {
  group: Group;
  isCreator: boolean;
  now: number;
}

export function GroupPlanOverview({ group, isCreator, now }: GroupPlanOverviewProps): ReactElement {
  const creatorName = useCreatorName(group.id);
  const usage = usePlanUsage(group, now);
  const calendarExportCount = useCalendarExportCount(group, now);
  const isPremium = isPremiumGroup(group, now);
  const memberDescription = isPremium
    ? `${creatorName}'s subscription covers everyone in this group.`
    : `${creatorName} can upgrade this group. You don't need a subscription of your own.`;

  return (
    <>
      <PlanSummary
        isPremium={isPremium}
        description={
          isCreator ? 'One subscription covers everyone in this group.' : memberDescription
        }
      />
      {usage && hasPremiumLapsed(group, usage, now) && (
        <PausedFeatureList
          group={group}
          usage={usage}
          calendarExportCount={calendarExportCount ?? 0}
          now={now}
        />
      )}
      <PlanComparison usage={usage} calendarExportCount={calendarExportCount} />
    </>
  );
}
