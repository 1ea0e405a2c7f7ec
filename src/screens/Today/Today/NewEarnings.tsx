import type { AgendaGroup } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { formatGroupLabel } from '../../../format/formatAgenda';
import { EarningsCard } from './EarningsCard';
import { useNewEarnings } from './useNewEarnings';

interface NewEarningsProps {
  groups: AgendaGroup[];
  isLayoutLocked: boolean;
}

/** Each mount counts as a visit, so mount it only while the user can see it. */
export function NewEarnings({ groups, isLayoutLocked }: NewEarningsProps): ReactElement[] {
  const [visitStartedAt] = useState(() => Date.now());
  return useNewEarnings(isLayoutLocked).map(earnings => (
    <EarningsCard
      key={earnings.groupId}
      earnings={earnings}
      visitStartedAt={visitStartedAt}
      groupLabel={formatGroupLabel(groups, earnings.groupId)}
    />
  ));
}
