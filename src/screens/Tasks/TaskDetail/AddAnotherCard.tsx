import type { Task } from '@tallystar/domain';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../../../components/ui/Button/Button';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';

/** Follows the save of a new task. The next one starts with the same Who and When. */
export function AddAnotherCard({ task }: { task: Task }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <ListRow
        title="Task added"
        action={
          <Button
            label="Add another"
            icon={Plus}
            size="small"
            variant="tint"
            onPress={() =>
              navigation.replace('TaskEditor', { groupId: task.groupId, previousTaskId: task.id })
            }
          />
        }
      />
    </ListCard>
  );
}
