import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { Button } from '../../ui/Button/Button';
import { EmptyState } from '../../ui/EmptyState/EmptyState';

/** Replaces the content of a screen about a member whose membership has ended. */
export function FormerMemberState(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      emoji="👋"
      title="They're no longer in this group"
      actions={<Button label="Go back" variant="tint" onPress={navigation.goBack} />}
    />
  );
}
