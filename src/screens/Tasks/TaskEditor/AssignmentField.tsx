import type { Assignment } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ChipGroup, type ChipOption } from '../../../components/ui/ChipGroup/ChipGroup';
import { FieldMessage } from '../../../components/ui/FieldMessage/FieldMessage';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { AssigneePicker } from './AssigneePicker';
import { AssigneeSelectionBar } from './AssigneeSelectionBar';
import type { TaskFormApi } from './taskFormValues';
import type { ScheduleFields } from './useScheduleFields';

type ModeOption = Assignment['mode'] | 'unassigned';

interface AssignmentFieldProps {
  groupId: string;
  form: TaskFormApi;
  schedule: ScheduleFields;
}

const MODE_OPTIONS: ChipOption<ModeOption>[] = [
  { value: 'unassigned', label: 'Anyone' },
  { value: 'all', label: 'Each of them' },
  { value: 'rotation', label: 'Take turns' },
];

export function AssignmentField({ groupId, form, schedule }: AssignmentFieldProps): ReactElement {
  const { field, formState } = useController({ control: form.control, name: 'assignment' });
  const assignment = field.value;
  const userIds = assignment?.userIds ?? [];

  function setAssignment(nextAssignment: Assignment | null): void {
    field.onChange(nextAssignment);
    // Spots is hidden for an assigned task, where an invalid value would block saving unseen.
    if (nextAssignment && form.getFieldState('maxEnrollees').invalid) {
      form.resetField('maxEnrollees');
    }
    if (nextAssignment?.mode === 'rotation' && !schedule.recurrence) {
      schedule.setFrequency('weekly');
    }
  }

  function setUserIds(nextUserIds: string[]): void {
    setAssignment({ mode: assignment?.mode ?? 'all', userIds: nextUserIds });
  }

  return (
    <>
      <SectionTitle variant="overline" title="Who" />
      <ChipGroup
        label="Who"
        options={MODE_OPTIONS}
        value={assignment?.mode ?? 'unassigned'}
        onChange={mode => setAssignment(mode === 'unassigned' ? null : { mode, userIds })}
      />
      <AssigneePicker
        groupId={groupId}
        userIds={userIds}
        isOrdered={assignment?.mode === 'rotation'}
        onChange={setUserIds}
      />
      <AssigneeSelectionBar groupId={groupId} userIds={userIds} onChange={setUserIds} />
      <FieldMessage
        error={formState.isSubmitted ? formState.errors.assignment?.userIds?.message : null}
      />
    </>
  );
}
