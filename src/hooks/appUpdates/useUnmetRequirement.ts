import type { BuildRequirement } from '@tallystar/domain';
import { useEffect, useState } from 'react';
import {
  listenToUnmetRequirement,
  loadUnmetRequirement,
} from '../../services/appUpdates/buildRequirements';
import type { Services } from '../../services/Services';

/** Null for a supported build, and undefined until the device's storage has been read. */
export function useUnmetRequirement(services: Services): BuildRequirement | null | undefined {
  const [storedRequirement, setStoredRequirement] = useState<BuildRequirement | null>();
  const [liveRequirement, setLiveRequirement] = useState<BuildRequirement | null>();

  useEffect(() => {
    void loadUnmetRequirement(services).then(setStoredRequirement);
    return listenToUnmetRequirement(services, setLiveRequirement);
  }, [services]);

  return liveRequirement === undefined ? storedRequirement : liveRequirement;
}
