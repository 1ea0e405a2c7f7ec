import type { DeviceAccount } from '../../redux/device/deviceState';
import { pushRoute, type RootRoute } from '../../routes/pushRoute';
import { useDevice } from '../session/useDevice';

const BOARD_ROUTE: RootRoute = { name: 'FamilyBoard', params: undefined };
export const BOARD_STACK: RootRoute[] = [
  { name: 'MainTabs', params: { screen: 'Today' } },
  BOARD_ROUTE,
];

interface FamilyBoard {
  /** The accounts without a PIN. Empty on a device that is not shared. */
  boardAccounts: DeviceAccount[];
  /** Leaves an account with a PIN first, so that Back from the board cannot reach it. */
  openBoard(): void;
}

export function useFamilyBoard(): FamilyBoard {
  const { accounts, activeAccount, switchAccount } = useDevice();
  const boardAccounts = accounts.filter(
    ({ pin, isPinRequired }) => accounts.length > 1 && !pin && !isPinRequired,
  );

  return {
    boardAccounts,
    openBoard() {
      const [firstAccount] = boardAccounts;
      if (!activeAccount?.pin) {
        pushRoute(BOARD_ROUTE);
      } else if (firstAccount) {
        void switchAccount(firstAccount.user.id, BOARD_STACK);
      }
    },
  };
}
