import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { FallbackScrollView } from '../../common/LoadFallback/FallbackScrollView';
import { Button } from '../../ui/Button/Button';
import { EmptyState } from '../../ui/EmptyState/EmptyState';

/** Replaces the content of an admin screen after a demotion. */
export function AdminOnlyState(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <FallbackScrollView>
      <EmptyState
        emoji="🔑"
        title="For admins only"
        text="You aren't an admin of this group."
        actions={<Button label="Go back" variant="tint" onPress={navigation.goBack} />}
      />
    </FallbackScrollView>
  );
}
