import { findApproval, findRecordCompletionError, type Group, type Task } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { GuardedButton } from '../../../components/enrollments/GuardedButton/GuardedButton';
import { UndoApprovalButton } from '../../../components/enrollments/UndoApprovalButton/UndoApprovalButton';
import { BottomActionBar } from '../../../components/ui/BottomActionBar/BottomActionBar';
import { Button } from '../../../components/ui/Button/Button';
import { Card } from '../../../components/ui/Card/Card';
import { EmojiTile } from '../../../components/ui/EmojiTile/EmojiTile';
import { FormScrollView } from '../../../components/ui/FormScrollView/FormScrollView';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { Notice } from '../../../components/ui/Notice/Notice';
import { describeError } from '../../../errors/errorMessages';
import { formatStars } from '../../../format';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useUserId } from '../../../hooks/common/useUserId';
import { useMembers } from '../../../hooks/groups/useMembers';
import { useRecordCompletion } from '../../../hooks/ledger/useRecordCompletion';

interface CreditDecisionProps {
  group: Group;
  task: Task;
  userId: string;
}

function MarkDoneBar({ group, task, userId }: CreditDecisionProps): ReactElement {
  const navigation = useAppNavigation();
  const adminId = useUserId();
  const error = findRecordCompletionError(task, userId, adminId, group);
  const completion = useRecordCompletion({
    groupId: group.id,
    taskId: task.id,
    userId,
    title: task.title,
  });

  if (error?.code === 'TASK_FULL' || error?.code === 'TASK_ARCHIVED') {
    return (
      <BottomActionBar hint={`${describeError(error)} You can give stars instead.`}>
        <Button
          label={userId === adminId ? 'Open your page' : 'Open their page'}
          onPress={() => navigation.navigate('MemberDetail', { groupId: group.id, userId })}
        />
      </BottomActionBar>
    );
  }
  const disabledReason = error ? describeError(error) : completion.disabledReason;
  return (
    <BottomActionBar hint={disabledReason ?? `This pays ${formatStars(task.stars)}.`}>
      <GuardedButton
        label="Mark done"
        isLoading={completion.isRunning}
        disabled={!!disabledReason}
        onPress={completion.run}
      />
    </BottomActionBar>
  );
}

export function CreditDecision({ group, task, userId }: CreditDecisionProps): ReactElement {
  const navigation = useAppNavigation();
  const { name } = useMembers(group.id).getMember(userId);
  const approval = findApproval(task, userId);
  // A group's only admin decides their own late work.
  const isOwnWork = userId === useUserId();

  return (
    <>
      <FormScrollView>
        <Card
          onPress={() => navigation.navigate('TaskDetail', { groupId: group.id, taskId: task.id })}
        >
          <ListRow
            isCompact
            hasChevron
            leading={<EmojiTile emoji={task.emoji} />}
            title={task.title}
            subtitle={formatStars(task.stars)}
          />
        </Card>
        {approval ? (
          <Notice
            tone="success"
            title={`${isOwnWork ? 'You' : name} got ${formatStars(approval.stars)} for this`}
          />
        ) : (
          <Notice
            title={isOwnWork ? 'You finished this' : `${name} says this is done`}
            text="The work arrived after the task had closed or the spot had gone."
          />
        )}
      </FormScrollView>
      {approval ? (
        <BottomActionBar>
          <UndoApprovalButton
            target={{ groupId: group.id, taskId: task.id, userId, title: task.title }}
            submissionNumber={approval.submissionNumber}
          />
        </BottomActionBar>
      ) : (
        <MarkDoneBar group={group} task={task} userId={userId} />
      )}
    </>
  );
}
