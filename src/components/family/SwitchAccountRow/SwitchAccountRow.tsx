import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { formatCount } from '../../../format';
import { useAccountActions } from '../../../hooks/session/useAccountActions';
import { useDevice } from '../../../hooks/session/useDevice';
import { IconTile } from '../../ui/IconTile/IconTile';
import { ListRow } from '../../ui/ListRow/ListRow';

export function SwitchAccountRow(): ReactElement {
  const accountCount = useDevice().accounts.length;
  const { openSwitcher } = useAccountActions();
  return (
    <ListRow
      leading={<IconTile icon={UsersRound} />}
      title="Switch or add someone"
      subtitle={
        accountCount > 1
          ? `${formatCount(accountCount, 'person', 'people')} on this device`
          : undefined
      }
      hasChevron
      onPress={openSwitcher}
    />
  );
}
