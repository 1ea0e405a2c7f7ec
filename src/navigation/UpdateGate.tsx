import type { ReactNode } from 'react';
import { useUnmetRequirement } from '../hooks/appUpdates/useUnmetRequirement';
import { UpdateRequiredScreen } from '../screens/AppUpdates/UpdateRequired/UpdateRequiredScreen';
import type { Services } from '../services/Services';

interface UpdateGateProps {
  services: Services;
  children: ReactNode;
}

/** An unsupported build opens no session, so each outbox stays in storage for the next build. */
export function UpdateGate({ services, children }: UpdateGateProps): ReactNode {
  const requirement = useUnmetRequirement(services);
  if (requirement === undefined) {
    return null;
  }
  return requirement ? (
    <UpdateRequiredScreen services={services} storeUrl={requirement.storeUrl} />
  ) : (
    children
  );
}
