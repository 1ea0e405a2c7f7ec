import type { SubmittedPhoto } from '@tallystar/domain';
import { useAppNavigation } from '../common/useAppNavigation';
import { useOverlayRegistry } from '../ui/overlayContexts';

export const TASK_PHOTO_LABEL = 'The whole task';

export function getProofLabel({ subtaskTitle }: SubmittedPhoto): string {
  return subtaskTitle ?? TASK_PHOTO_LABEL;
}

/** Returns a function that shows `photos` full screen, starting at the one with `initialKey`. */
export function useProofViewer(
  groupId: string,
): (photos: SubmittedPhoto[], initialKey: string) => void {
  const navigation = useAppNavigation();
  const { dismissSheets } = useOverlayRegistry();

  return (photos, initialKey) => {
    dismissSheets();
    navigation.navigate('PhotoViewer', {
      groupId,
      photos: photos.map(photo => ({ storageKey: photo.storageKey, label: getProofLabel(photo) })),
      initialIndex: photos.findIndex(({ storageKey }) => storageKey === initialKey),
    });
  };
}
