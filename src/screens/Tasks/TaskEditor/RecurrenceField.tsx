import type { Recurrence, Task } from '@tallystar/domain';
import Repeat from 'lucide-react-native/icons/repeat';
import { useEffect, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { OptionalValueRow } from '../../../components/forms/Editor/OptionalValueRow';
import { describeRecurrence } from '../../../format';
import { NewestOccurrenceRow } from './NewestOccurrenceRow';
import { RecurrenceSheet } from './RecurrenceSheet';
import { getDeviceTimeZone, type TaskFormApi } from './taskFormValues';

interface RecurrenceFieldProps {
  form: TaskFormApi;
  task: Task | null;
  now: number;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function RecurrenceField({ form, task, now }: RecurrenceFieldProps): ReactElement {
  const { control, getValues, setValue, trigger } = form;
  const { field } = useController({ control, name: 'recurrence' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const recurrence = field.value;
  const isSuperseded = task !== null && task.nextOccurrenceId !== null;
  const seriesHint = recurrence
    ? 'Your changes carry over to future repeats.'
    : 'This will be the last one.';

  // The next occurrence can take over the recurrence while the editor is open.
  useEffect(() => {
    if (isSuperseded) {
      setValue('recurrence', null);
    }
  }, [isSuperseded, setValue]);

  function setSchedule(nextRecurrence: Recurrence, deadline: number): void {
    field.onChange(nextRecurrence);
    setValue('deadline', deadline, { shouldDirty: true, shouldValidate: true });
  }

  function clearRecurrence(): void {
    field.onChange(null);
    void trigger('deadline');
  }

  if (isSuperseded) {
    return <NewestOccurrenceRow task={task} />;
  }
  return (
    <>
      <OptionalValueRow
        icon={Repeat}
        title="Repeat"
        valueText={recurrence && capitalizeText(describeRecurrence(recurrence))}
        emptyText="Never"
        hint={task?.recurrence && seriesHint}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <RecurrenceSheet
          recurrence={recurrence}
          deadline={getValues('deadline')}
          timeZone={task?.recurrence?.timeZone ?? getDeviceTimeZone()}
          now={now}
          onConfirm={setSchedule}
          onClear={clearRecurrence}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
