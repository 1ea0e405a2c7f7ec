import { hasRole } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/ui/Notice/Notice';
import { useMyMemberships } from '../../../hooks/groups/useMyMemberships';
import { PlanComparison } from './PlanComparison';
import { PlanSummary } from './PlanSummary';

export function AccountPlanOverview({ isSubscribed }: { isSubscribed: boolean }): ReactElement {
  const { documents: memberships, status } = useMyMemberships();
  const isCreator = memberships.some(membership => hasRole(membership, 'creator'));
  return (
    <>
      <PlanSummary
        isPremium={isSubscribed}
        description="One subscription covers everyone in every group you create."
      />
      {status === 'ready' && !isCreator && (
        <Notice
          title="You aren't the creator of any group"
          text="A group you joined gets Premium from its own creator, not from your subscription."
        />
      )}
      <PlanComparison usage={null} calendarExportCount={null} />
    </>
  );
}
