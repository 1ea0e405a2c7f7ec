import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { SwitchRow } from '../../../components/ui/SwitchRow/SwitchRow';
import type { TaskFormApi } from './taskFormValues';

interface SwitchFieldProps {
  form: TaskFormApi;
  name: 'approvalRequired' | 'isDueDayOnly' | 'photoRequired';
  icon: LucideIcon;
  title: string;
}

export function SwitchField({ form, name, ...rowProps }: SwitchFieldProps): ReactElement {
  const { field } = useController({ control: form.control, name });
  return <SwitchRow {...rowProps} value={field.value} onValueChange={field.onChange} />;
}
