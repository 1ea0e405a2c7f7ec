import { StackActions } from '@react-navigation/native';
import { findDeviceAccountLimitError } from '@tallystar/domain';
import Columns3 from 'lucide-react-native/icons/columns-3';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeError } from '../../../errors/errorMessages';
import { useFamilyBoard } from '../../../hooks/family/useFamilyBoard';
import { useDevice } from '../../../hooks/session/useDevice';
import type { DeviceAccount } from '../../../redux/device/deviceState';
import { rootNavigationRef } from '../../../routes/navigationRef';
import { useStyles } from '../../../theme';
import { AppText } from '../../ui/AppText/AppText';
import { BottomSheet } from '../../ui/BottomSheet/BottomSheet';
import { Button } from '../../ui/Button/Button';
import { ButtonRow } from '../../ui/ButtonRow/ButtonRow';
import { SessionProvider } from '../SessionProvider/SessionProvider';
import { buildStyles } from './AccountSwitcher.styles';
import { LockedAccountTile, OpenAccountTile } from './AccountTile';

interface AccountSwitcherProps {
  onAddAccount(): void;
  onClose(): void;
}

export function AccountSwitcher({ onAddAccount, onClose }: AccountSwitcherProps): ReactElement {
  const styles = useStyles(buildStyles);
  const { accounts, activeAccount, switchAccount } = useDevice();
  const { boardAccounts, openBoard } = useFamilyBoard();
  const limitError = findDeviceAccountLimitError(accounts.length);

  function openAccount(account: DeviceAccount): void {
    onClose();
    if (account !== activeAccount) {
      void switchAccount(account.user.id);
    } else if (rootNavigationRef.isReady()) {
      rootNavigationRef.dispatch(StackActions.popTo('MainTabs', { screen: 'Today' }));
    }
  }

  function handleBoardPress(): void {
    onClose();
    openBoard();
  }

  function renderTile(account: DeviceAccount): ReactElement {
    const Tile = account.pin ? LockedAccountTile : OpenAccountTile;
    return (
      <SessionProvider key={account.user.id} session={account.session}>
        <Tile isActive={account === activeAccount} onPress={() => openAccount(account)} />
      </SessionProvider>
    );
  }

  return (
    <BottomSheet
      isVisible
      title="Who's here?"
      subtitle={
        accounts.length === 1
          ? 'Share this device. Everyone gets their own tasks and stars.'
          : undefined
      }
      onClose={onClose}
      footer={
        <>
          <ButtonRow>
            <Button
              icon={UserPlus}
              label="Add someone"
              variant="tint"
              disabled={limitError !== null}
              onPress={onAddAccount}
            />
            {boardAccounts.length > 0 && (
              <Button
                icon={Columns3}
                label="Family board"
                variant="tint"
                onPress={handleBoardPress}
              />
            )}
          </ButtonRow>
          {limitError && (
            <AppText variant="caption" tone="secondary" isCentered>
              {describeError(limitError)}
            </AppText>
          )}
        </>
      }
    >
      <View style={styles.tiles}>
        {accounts.filter(({ pin }) => !pin).map(renderTile)}
        {accounts.filter(({ pin }) => pin).map(renderTile)}
      </View>
    </BottomSheet>
  );
}
