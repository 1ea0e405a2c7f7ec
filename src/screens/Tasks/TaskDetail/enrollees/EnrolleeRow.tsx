import { findApproval, type Task } from '@tallystar/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../../components/ui/Avatar/Avatar';
import { ListRow } from '../../../../components/ui/ListRow/ListRow';
import { formatStars, joinDetails } from '../../../../format';
import { preventBreaksInShortDetails } from '../../../../format/joinDetails';
import { useStyles, type TextTone } from '../../../../theme';
import { formatOccurrenceDay } from '../formatOccurrenceDay';
import type { TaskProps } from '../TaskProps';
import { buildStyles } from './EnrolleeRow.styles';
import type { Enrollee } from './useEnrollees';

interface EnrolleeRowProps extends TaskProps {
  enrollee: Enrollee;
  actions: ReactNode;
}

/** Null for an unfinished turn, whose row shows only its day. */
function getStateLabel(
  { id, state, enrollment }: Enrollee,
  task: Task,
): { text: string; tone: TextTone } | null {
  if (state === 'approved') {
    return { text: 'Done', tone: 'primary' };
  }
  if (state === 'submitted') {
    return { text: 'Submitted', tone: 'info' };
  }
  if (state === 'missed') {
    return { text: 'Missed', tone: 'danger' };
  }
  if (enrollment?.rejectReason) {
    return { text: 'Sent back', tone: 'danger' };
  }
  if (task.offeredUserIds.includes(id)) {
    return { text: 'Asking for help', tone: 'warning' };
  }
  if (task.assignment?.mode === 'rotation') {
    return null;
  }
  return { text: task.assignment ? 'To do' : 'In progress', tone: 'secondary' };
}

function describeProgress(
  { id, state, enrollment, tickedCount }: Enrollee,
  task: Task,
): string | null {
  const approval = findApproval(task, id);
  if (approval) {
    return formatStars(approval.stars);
  }
  if (state === 'submitted') {
    return enrollment?.submission?.isLate ? 'Late' : null;
  }
  const subtaskCount = task.subtasks.length;
  return subtaskCount > 0 && tickedCount !== null ? `${tickedCount} of ${subtaskCount} done` : null;
}

export function EnrolleeRow({ enrollee, task, now, actions }: EnrolleeRowProps): ReactElement {
  const styles = useStyles(buildStyles);
  const stateLabel = getStateLabel(enrollee, task);
  const details = joinDetails(
    task.assignment?.mode === 'rotation' && formatOccurrenceDay(task.deadline, now),
    stateLabel?.text,
    describeProgress(enrollee, task),
  );
  return (
    <View style={styles.row}>
      <View style={styles.identity}>
        <ListRow
          title={enrollee.label}
          titleLineCount={2}
          subtitle={preventBreaksInShortDetails(details)}
          subtitleTone={stateLabel?.tone}
          leading={<Avatar {...enrollee} />}
        />
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}
