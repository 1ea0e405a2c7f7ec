import {
  findCalendarLimitError,
  findGroupFullError,
  findOpenTaskLimitError,
  FREE_PLAN_LIMITS,
  type Group,
  type PlanUsage,
} from '@tallystar/domain';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice/Notice';

interface PausedFeaturesNoticeProps {
  group: Group;
  usage: PlanUsage;
  calendarExportCount: number;
  now: number;
}

export function PausedFeaturesNotice({
  group,
  usage,
  calendarExportCount,
  now,
}: PausedFeaturesNoticeProps): ReactElement {
  const lines = [
    '• Adding and contributing to group rewards',
    findGroupFullError(group, now) && '• New members joining',
    findOpenTaskLimitError(group, usage.openTaskCount, now) &&
      `• New tasks, until fewer than ${FREE_PLAN_LIMITS.maxOpenTasks} are open`,
    findCalendarLimitError(group, calendarExportCount, now) && '• New calendar items',
    'Everyone stays, with all their stars. Approvals, redeeming and refunds still work.',
  ];
  return (
    <Notice
      tone="warning"
      icon={CirclePause}
      title="Premium has ended. Paused for now:"
      text={lines.filter(Boolean).join('\n')}
    />
  );
}
