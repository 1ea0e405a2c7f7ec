import type { ReactElement } from 'react';
import type { LoadState } from '../../hooks/data/useQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EmptyState } from '../EmptyState/EmptyState';
import { LoadFallback } from '../LoadFallback/LoadFallback';
import { Screen } from '../Screen/Screen';
import { ScreenHeader } from '../ScreenHeader/ScreenHeader';

/** Replaces a screen whose reward is loading, unavailable or missing. */
export function RewardFallbackScreen({ state }: { state: LoadState }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen header={<ScreenHeader title="Reward" onBack={navigation.goBack} />}>
      <LoadFallback hasGutter state={state}>
        <EmptyState
          emoji="🎁"
          title="This reward isn't here any more"
          text="Go back to see the others."
        />
      </LoadFallback>
    </Screen>
  );
}
