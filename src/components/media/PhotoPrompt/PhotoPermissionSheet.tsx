import type { ReactElement } from 'react';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useServices } from '../../../hooks/common/useServices';
import type { PhotoSource } from '../../../services/photoPicker/PhotoPicker';
import { AppText } from '../../ui/AppText/AppText';
import { BottomSheet } from '../../ui/BottomSheet/BottomSheet';
import { Button } from '../../ui/Button/Button';

interface PhotoPermissionSheetProps {
  source: PhotoSource;
  isRetrying: boolean;
  onRetry(): void;
  onClose(): void;
}

const SOURCE_NAMES: Record<PhotoSource, string> = { camera: 'camera', library: 'photos' };

export function PhotoPermissionSheet({
  source,
  isRetrying,
  onRetry,
  onClose,
}: PhotoPermissionSheetProps): ReactElement {
  const settings = useAsyncAction(useServices().openSystemSettings);
  const sourceName = SOURCE_NAMES[source];
  return (
    <BottomSheet
      isVisible
      title={`Allow access to your ${sourceName}`}
      onClose={onClose}
      footer={
        <>
          <Button label="Try again" isLoading={isRetrying} onPress={onRetry} />
          <Button label="Open settings" variant="tint" onPress={settings.run} />
        </>
      }
    >
      <AppText tone="secondary">
        {`Tallystar can't use your ${sourceName} yet. If your device doesn't ask again, allow it in settings and come back.`}
      </AppText>
    </BottomSheet>
  );
}
