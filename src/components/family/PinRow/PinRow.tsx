import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useAccountActions } from '../../../hooks/session/useAccountActions';
import { useDevice } from '../../../hooks/session/useDevice';
import { IconTile } from '../../ui/IconTile/IconTile';
import { ListRow } from '../../ui/ListRow/ListRow';
import { PinSettingsSheet } from './PinSettingsSheet';

export function PinRow(): ReactElement {
  const pin = useDevice().activeAccount?.pin;
  const { choosePin, confirmPin } = useAccountActions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        leading={<IconTile icon={Lock} />}
        title={pin ? 'Your PIN' : 'Set a PIN'}
        subtitle="Keeps others out of your account"
        hasChevron
        onPress={pin ? () => confirmPin().then(setIsSheetVisible) : choosePin}
      />
      {pin && isSheetVisible && (
        <PinSettingsSheet
          isAutoLockEnabled={pin.isAutoLockEnabled}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
