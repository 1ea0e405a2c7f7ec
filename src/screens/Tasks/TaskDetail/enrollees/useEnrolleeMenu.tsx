import type { Task } from '@tallystar/domain';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Images from 'lucide-react-native/icons/images';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '../../../../components/ui/ActionSheet/ActionSheet';
import { useOfflineReason } from '../../../../hooks/common/useConnectivity';
import { useProofViewer } from '../../../../hooks/enrollments/useProofViewer';
import { ReassignSheet } from './ReassignSheet';
import { ReleaseSheet } from './ReleaseSheet';
import type { Enrollee } from './useEnrollees';

interface EnrolleeMenu {
  openMenu(enrollee: Enrollee): void;
  /** The caller renders this. */
  menuSheets: ReactElement | null;
}

/** An admin's options for unsubmitted work. */
export function useEnrolleeMenu(task: Task): EnrolleeMenu {
  const offlineReason = useOfflineReason();
  const viewPhotos = useProofViewer(task.groupId);
  const [sheet, setSheet] = useState<{
    name: 'menu' | 'reassign' | 'release';
    enrollee: Enrollee;
  } | null>(null);
  const closeSheet = (): void => setSheet(null);

  function listActions(enrollee: Enrollee): SheetAction[] {
    const actions: SheetAction[] = [
      {
        label: 'Reassign',
        icon: ArrowRightLeft,
        onPress: () => setSheet({ name: 'reassign', enrollee }),
        disabledReason: offlineReason,
      },
      {
        label: 'Release',
        icon: UserMinus,
        isDestructive: true,
        onPress: () => setSheet({ name: 'release', enrollee }),
        disabledReason: offlineReason,
      },
    ];
    const [photo] = enrollee.photos;
    if (photo) {
      actions.unshift({
        label: 'View the photos sent back',
        icon: Images,
        onPress: () => viewPhotos(enrollee.photos, photo.storageKey),
      });
    }
    return actions;
  }

  return {
    openMenu: enrollee => setSheet({ name: 'menu', enrollee }),
    menuSheets: sheet && (
      <>
        <ActionSheet
          isVisible={sheet.name === 'menu'}
          title={sheet.enrollee.name}
          subtitle={task.title}
          actions={listActions(sheet.enrollee)}
          onClose={closeSheet}
        />
        {sheet.name === 'reassign' && (
          <ReassignSheet task={task} enrollee={sheet.enrollee} onClose={closeSheet} />
        )}
        {sheet.name === 'release' && (
          <ReleaseSheet task={task} enrollee={sheet.enrollee} onClose={closeSheet} />
        )}
      </>
    ),
  };
}
