import { NavigationContext } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SessionProvider } from '../../../components/family/SessionProvider/SessionProvider';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { BOARD_STACK } from '../../../hooks/family/useFamilyBoard';
import { useDevice } from '../../../hooks/session/useDevice';
import type { DeviceAccount } from '../../../redux/device/deviceState';
import type { RootRoute } from '../../../routes/pushRoute';

interface ColumnProviderProps {
  account: DeviceAccount;
  children: ReactNode;
}

/** Makes `children` act as `account`. A screen that they open brings that account to the front. */
export function ColumnProvider({
  account: { session, user },
  children,
}: ColumnProviderProps): ReactElement {
  const navigation = useAppNavigation();
  const { activeSession, switchAccount } = useDevice();
  const switchingNavigation = useMemo(
    () => ({
      ...navigation,
      navigate: (name: unknown, params?: unknown) =>
        switchAccount(user.id, [...BOARD_STACK, { name, params } as RootRoute]),
    }),
    [navigation, switchAccount, user.id],
  );

  return (
    <NavigationContext value={session === activeSession ? navigation : switchingNavigation}>
      <SessionProvider session={session}>{children}</SessionProvider>
    </NavigationContext>
  );
}
