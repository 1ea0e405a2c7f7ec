import { listEnrolleeIds, MAX_ENROLLEES, type Task } from '@tallystar/domain';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { NumberStepper } from '../../../components/forms/NumberStepper/NumberStepper';
import { describeError } from '../../../errors/errorMessages';
import { useAppTheme } from '../../../theme';
import type { TaskFormApi } from './taskFormValues';

export function CapacityField({
  form,
  task,
}: {
  form: TaskFormApi;
  task: Task | null;
}): ReactElement {
  const { colors, sizes } = useAppTheme();
  const { field, fieldState } = useController({ control: form.control, name: 'maxEnrollees' });
  const enrolleeCount = task ? listEnrolleeIds(task).length : 0;
  return (
    <NumberStepper
      label="Spots"
      leading={<Users size={sizes.icon} color={colors.text} />}
      value={field.value}
      onChange={field.onChange}
      min={Math.max(1, enrolleeCount)}
      max={MAX_ENROLLEES}
      hint={
        enrolleeCount > 1
          ? describeError({ code: 'CAPACITY_BELOW_ENROLLEES', details: { enrolleeCount } })
          : null
      }
      error={fieldState.error?.message}
    />
  );
}
