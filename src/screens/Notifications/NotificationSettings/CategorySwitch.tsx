import type { NotificationCategory } from '@tallystar/domain';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { SwitchRow } from '../../../components/ui/SwitchRow/SwitchRow';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useIsOnline } from '../../../hooks/common/useConnectivity';
import { useServices } from '../../../hooks/common/useServices';
import { useUserId } from '../../../hooks/common/useUserId';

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

  // The chosen value is shown until the profile's listener confirms it, or the write fails.
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);
  if (pendingValue === !isMuted) {
    setPendingValue(null);
  }

  const saving = useAsyncAction(async (isEnabled: boolean) => {
    setPendingValue(isEnabled);
    try {
      await database.updateProfileList(userId, 'mutedCategories', category, !isEnabled);
    } catch (error) {
      setPendingValue(null);
      throw error;
    }
  });

  return (
    <SwitchRow
      {...texts}
      leading={<IconTile icon={icon} isDimmed={!isOnline} />}
      value={pendingValue ?? !isMuted}
      disabled={!isOnline}
      onValueChange={saving.run}
    />
  );
}
