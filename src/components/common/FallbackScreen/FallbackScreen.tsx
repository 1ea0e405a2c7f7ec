import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import type { LoadState } from '../../../hooks/data/useQuery';
import { Button } from '../../ui/Button/Button';
import { EmptyState } from '../../ui/EmptyState/EmptyState';
import { ScreenHeader } from '../../ui/ScreenHeader/ScreenHeader';
import { ScrollableLoadFallback } from '../LoadFallback/LoadFallback';
import { Screen } from '../Screen/Screen';

interface FallbackScreenProps {
  subject: 'task' | 'reward';
  state: LoadState;
}

const TITLES = { task: 'Task', reward: 'Reward' };

/** Replaces a screen whose task or reward is loading, unavailable or missing. */
export function FallbackScreen({ subject, state }: FallbackScreenProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen header={<ScreenHeader title={TITLES[subject]} onBack={navigation.goBack} />}>
      <ScrollableLoadFallback state={state}>
        <EmptyState
          emoji="🔍"
          title={`This ${subject} isn't here any more`}
          actions={<Button label="Go back" variant="tint" onPress={navigation.goBack} />}
        />
      </ScrollableLoadFallback>
    </Screen>
  );
}
