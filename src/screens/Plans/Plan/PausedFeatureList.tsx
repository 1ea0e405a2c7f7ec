import {
  findCalendarLimitError,
  findGroupFullError,
  findOpenTaskLimitError,
  FREE_PLAN_LIMITS,
  type Group,
  type PlanUsage,
} from '@tallystar/domain';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Gift from 'lucide-react-native/icons/gift';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { Notice } from '../../../components/ui/Notice/Notice';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';

interface PausedFeatureListProps {
  group: Group;
  usage: PlanUsage;
  calendarExportCount: number;
  now: number;
}

export function PausedFeatureList({
  group,
  usage,
  calendarExportCount,
  now,
}: PausedFeatureListProps): ReactElement {
  const { maxMembers, maxOpenTasks, maxCalendarExports } = FREE_PLAN_LIMITS;
  return (
    <>
      <SectionTitle variant="overline" title="Paused since Premium ended" />
      <ListCard>
        <ListRow
          leading={<IconTile icon={Gift} tone="warning" />}
          title="Group rewards"
          subtitle="No new ones, and no contributions"
        />
        {findGroupFullError(group, now) && (
          <ListRow
            leading={<IconTile icon={Users} tone="warning" />}
            title="New members"
            subtitle={`Until there are fewer than ${maxMembers}`}
          />
        )}
        {findOpenTaskLimitError(group, usage.openTaskCount, now) && (
          <ListRow
            leading={<IconTile icon={ListChecks} tone="warning" />}
            title="New tasks"
            subtitle={`Until fewer than ${maxOpenTasks} are open`}
          />
        )}
        {findCalendarLimitError(group, calendarExportCount, now) && (
          <ListRow
            leading={<IconTile icon={CalendarPlus} tone="warning" />}
            title="New calendar items"
            subtitle={`Until there are fewer than ${maxCalendarExports}`}
          />
        )}
      </ListCard>
      <Notice
        tone="success"
        text="Everyone stays, with all their stars. Approvals, redeeming and refunds still work."
      />
    </>
  );
}
