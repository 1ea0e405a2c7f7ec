import type { ReactElement } from 'react';
import { ManagedMemberScreen } from '../../../components/managedMembers/ManagedMemberScreen/ManagedMemberScreen';
import type { RootScreenProps } from '../../../routes/routes';
import { AvailableTaskList } from './AvailableTaskList';

export function ManagedTasksScreen({ route }: RootScreenProps<'ManagedTasks'>): ReactElement {
  return (
    <ManagedMemberScreen
      {...route.params}
      title="Up for grabs"
      formatSubtitle={({ displayName }) => `What else did ${displayName} do?`}
      renderContent={member => <AvailableTaskList key={member.id} member={member} />}
    />
  );
}
