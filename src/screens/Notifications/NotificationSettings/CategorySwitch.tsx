import type { NotificationCategory } from '@tallystar/domain';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { SwitchRow } from '../../../components/ui/SwitchRow/SwitchRow';
import { useIsOnline } from '../../../hooks/common/useConnectivity';
import { useServices } from '../../../hooks/common/useServices';
import { useUserId } from '../../../hooks/common/useUserId';
import { useProfileSetting } from './useProfileSetting';

export interface CategoryDescription {
  category: NotificationCategory;
  icon: LucideIcon;
  title: string;
  subtitle: string;
}

export function CategorySwitch({
  category,
  icon,
  isMuted,
  ...texts
}: CategoryDescription & { isMuted: boolean }): ReactElement {
  const { database } = useServices();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const [isEnabled, setIsEnabled] = useProfileSetting(!isMuted, value =>
    database.updateProfileList(userId, 'mutedCategories', category, !value),
  );

  return (
    <SwitchRow
      {...texts}
      leading={<IconTile icon={icon} isDimmed={!isOnline} />}
      value={isEnabled}
      disabled={!isOnline}
      onValueChange={setIsEnabled}
    />
  );
}
