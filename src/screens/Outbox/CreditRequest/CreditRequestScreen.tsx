import type { ReactElement } from 'react';
import { ScrollableLoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { Screen } from '../../../components/common/Screen/Screen';
import { AdminOnlyState } from '../../../components/groups/AdminOnlyState/AdminOnlyState';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { useDocument } from '../../../hooks/data/useDocument';
import { useGroup } from '../../../hooks/groups/useGroup';
import type { RootScreenProps } from '../../../routes/routes';
import { CreditDecision } from './CreditDecision';

/** Where an admin answers a member whose finished work arrived too late. */
export function CreditRequestScreen({
  navigation,
  route,
}: RootScreenProps<'CreditRequest'>): ReactElement {
  const { groupId, taskId, userId } = route.params;
  const { group, isAdmin, ...groupState } = useGroup(groupId);
  const { document: task, ...taskState } = useDocument('tasks', taskId, groupId);

  function renderContent(): ReactElement {
    if (!group || !task) {
      return (
        <ScrollableLoadFallback state={group ? taskState : groupState}>
          <EmptyState emoji="🔍" title="This task isn't here any more" />
        </ScrollableLoadFallback>
      );
    }
    return isAdmin ? (
      <CreditDecision group={group} task={task} userId={userId} />
    ) : (
      <AdminOnlyState />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Late work" subtitle={group?.name} onBack={navigation.goBack} />}
    >
      {renderContent()}
    </Screen>
  );
}
