import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useServices } from '../../../hooks/common/useServices';
import type { PhotoSource } from '../../../services/photoPicker/PhotoPicker';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet/ActionSheet';
import { PhotoPermissionSheet } from './PhotoPermissionSheet';

interface PhotoRequest {
  title: string;
  subtitle?: string;
  /** Listed after the camera and the library. */
  extraActions?: SheetAction[];
  /** The caller then owns the file, and either queues or deletes it. */
  onPick(fileName: string): void;
}

interface PickAttempt {
  request: Pick<PhotoRequest, 'onPick'>;
  source: PhotoSource;
}

interface PhotoPrompt {
  requestPhoto(request: PhotoRequest): void;
  /** Opens the camera without offering the library. */
  takePhoto(onPick: PhotoRequest['onPick']): void;
  /** The caller renders this. */
  promptSheet: ReactElement;
}

/** Asks for a photo from the camera or the library, and offers a retry when permission is denied. */
export function usePhotoPrompt(): PhotoPrompt {
  const { photoPicker } = useServices();
  const [request, setRequest] = useState<PhotoRequest | null>(null);
  const [deniedAttempt, setDeniedAttempt] = useState<PickAttempt | null>(null);

  const picker = useAsyncAction(async (attempt: PickAttempt) => {
    const result = await photoPicker.pickPhoto(attempt.source);
    setDeniedAttempt(result.status === 'permissionDenied' ? attempt : null);
    if (result.status === 'picked') {
      attempt.request.onPick(result.fileName);
    }
  });

  const promptSheet = (
    <>
      {request && (
        <ActionSheet
          isVisible
          title={request.title}
          subtitle={request.subtitle}
          onClose={() => setRequest(null)}
          actions={[
            {
              label: 'Take a photo',
              icon: Camera,
              onPress: () => picker.run({ request, source: 'camera' }),
            },
            {
              label: 'Choose from library',
              icon: Images,
              onPress: () => picker.run({ request, source: 'library' }),
            },
            ...(request.extraActions ?? []),
          ]}
        />
      )}
      {deniedAttempt && (
        <PhotoPermissionSheet
          source={deniedAttempt.source}
          isRetrying={picker.isRunning}
          onRetry={() => picker.run(deniedAttempt)}
          onClose={() => setDeniedAttempt(null)}
        />
      )}
    </>
  );

  return {
    requestPhoto: setRequest,
    takePhoto: onPick => void picker.run({ request: { onPick }, source: 'camera' }),
    promptSheet,
  };
}
