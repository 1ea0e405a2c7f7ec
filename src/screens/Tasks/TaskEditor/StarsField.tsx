import {
  findPendingSubmissionsError,
  MAX_TASK_STARS,
  parseInteger,
  type Task,
} from '@tallystar/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { NumberStepper } from '../../../components/forms/NumberStepper/NumberStepper';
import { StarIcon } from '../../../components/ui/StarIcon/StarIcon';
import { describeError } from '../../../errors/errorMessages';
import type { TaskFormApi } from './taskFormValues';

const STAR_STEP = 5;

export function StarsField({ form, task }: { form: TaskFormApi; task: Task | null }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'stars' });
  const lockError = task && findPendingSubmissionsError(task);
  return (
    <NumberStepper
      label="Stars"
      leading={<StarIcon />}
      value={field.value}
      onChange={field.onChange}
      min={1}
      max={MAX_TASK_STARS}
      // Daily routines pay less than one STAR_STEP.
      step={parseInteger(field.value) <= STAR_STEP ? 1 : STAR_STEP}
      // A value that was changed before the submission arrived stays editable, to be changed back.
      disabled={!!lockError && !fieldState.isDirty}
      hint={lockError && `Locked at ${task.stars}. ${describeError(lockError)}`}
      error={fieldState.error?.message}
    />
  );
}
