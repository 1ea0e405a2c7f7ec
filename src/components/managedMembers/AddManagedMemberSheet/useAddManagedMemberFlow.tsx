import { useEffect, useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useMembers } from '../../../hooks/groups/useMembers';
import { AddManagedMemberSheet } from './AddManagedMemberSheet';

interface AddManagedMemberFlow {
  openAddSheet(): void;
  /** Render it once per screen. */
  addSheet: ReactElement;
}

/** The form, and then the screen that offers the new member a device. */
export function useAddManagedMemberFlow(
  groupId: string,
  onAdded?: (userId: string) => void,
): AddManagedMemberFlow {
  const { navigate } = useAppNavigation();
  const [isVisible, setIsVisible] = useState(false);
  const [addedUserId, setAddedUserId] = useState<string>();
  // The reply can precede the listener's update, and the next screen needs the membership.
  const loadedUserId = useMembers(groupId).members.find(
    ({ userId }) => userId === addedUserId,
  )?.userId;

  useEffect(() => {
    if (loadedUserId) {
      navigate('ManagedDevices', { groupId, userId: loadedUserId, isNew: true });
    }
  }, [groupId, loadedUserId, navigate]);

  return {
    openAddSheet: () => setIsVisible(true),
    addSheet: (
      <AddManagedMemberSheet
        groupId={groupId}
        isVisible={isVisible}
        onAdded={userId => {
          setAddedUserId(userId);
          onAdded?.(userId);
        }}
        onClose={() => setIsVisible(false)}
      />
    ),
  };
}
