import { hasRole, type AgendaGroup, type DaySummary } from '@tallystar/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { Button } from '../../../components/ui/Button/Button';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { formatGroupLabel } from '../../../format/formatAgenda';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { AbsenceNotice } from './AbsenceNotice';

interface DayNoticesProps {
  groups: AgendaGroup[];
  summary: DaySummary;
  hasItems: boolean;
}

/** Explains a day without work: the user has no group, has nothing to do, or is absent. */
export function DayNotices({ groups, summary, hasItems }: DayNoticesProps): ReactElement {
  const navigation = useAppNavigation();
  if (groups.length === 0) {
    return (
      <EmptyState
        emoji="🏡"
        title="No groups yet"
        text="Once you're in a group, your tasks for the day show up here."
        actions={
          <Button
            label="Start or join a group"
            onPress={() => navigation.navigate('MainTabs', { screen: 'Groups' })}
          />
        }
      />
    );
  }
  if (summary.status === 'empty' && !hasItems) {
    // An admin, such as a parent, often has no tasks of their own on any day.
    const isAdmin = groups.some(({ membership }) => hasRole(membership, 'admin'));
    return (
      <EmptyState
        emoji="🌤️"
        title="A free day"
        text="There's nothing for you to do today."
        actions={
          <Button
            icon={CalendarDays}
            label={isAdmin ? "See everyone's day" : "See what's coming up"}
            variant="tint"
            onPress={() =>
              navigation.navigate('ComingUp', { scope: isAdmin ? 'everyone' : 'mine' })
            }
          />
        }
      />
    );
  }
  return (
    <>
      {groups.map(agendaGroup => (
        <AbsenceNotice
          key={agendaGroup.group.id}
          agendaGroup={agendaGroup}
          isCompact={hasItems || groups.length > 1}
          groupLabel={formatGroupLabel(groups, agendaGroup.group.id)}
        />
      ))}
    </>
  );
}
