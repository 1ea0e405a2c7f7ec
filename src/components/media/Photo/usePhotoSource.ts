import type { PhotoSize } from '@tallystar/domain';
import type { ImageSource } from 'expo-image';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAppSelector } from '../../../hooks/common/storeHooks';
import { useIsOnline } from '../../../hooks/common/useConnectivity';
import { useServices } from '../../../hooks/common/useServices';
import { getEntryPhoto } from '../../../redux/outbox/outboxEntry';
import { selectOutboxEntries } from '../../../redux/outbox/outboxSelectors';
import type { RootState } from '../../../redux/store';

interface PhotoSourceState {
  /** Null until it is resolved, and after a failure. */
  source: ImageSource | null;
  status: 'loading' | 'loaded' | 'failed';
  handleLoad(): void;
  handleError(): void;
  retryLoad(): void;
}

function selectLocalFileName(state: RootState, storageKey: string): string | undefined {
  // The file of a sent entry is already deleted.
  return selectOutboxEntries(state)
    .filter(({ status }) => status !== 'sent')
    .map(({ content }) => getEntryPhoto(content))
    .find(photo => photo?.storageKey === storageKey)?.fileName;
}

/** Resolves to the local file while the photo is in the outbox, and then to the server's. */
export function usePhotoSource(storageKey: string, size: PhotoSize): PhotoSourceState {
  const { mediaStore, photoPicker } = useServices();
  const isOnline = useIsOnline();
  const fileName = useAppSelector(state => selectLocalFileName(state, storageKey));
  const [source, setSource] = useState<ImageSource | null>(null);
  const [status, setStatus] = useState<PhotoSourceState['status']>('loading');
  const [retryCount, setRetryCount] = useState(0);

  function handleError(): void {
    setSource(null);
    setStatus('failed');
  }

  function retryLoad(): void {
    setStatus('loading');
    setRetryCount(retryCount + 1);
  }

  useEffect(() => {
    let isCurrent = true;
    const request: Promise<ImageSource> = fileName
      ? photoPicker.getFileUri(fileName).then(uri => ({ uri }))
      : mediaStore.getUrl(storageKey, size);
    request.then(
      resolvedSource => isCurrent && setSource(resolvedSource),
      () => isCurrent && handleError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [fileName, mediaStore, photoPicker, retryCount, size, storageKey]);

  const retryIfFailed = useEffectEvent(() => status === 'failed' && retryLoad());
  useEffect(() => {
    if (isOnline) {
      retryIfFailed();
    }
  }, [isOnline]);

  return { source, status, handleLoad: () => setStatus('loaded'), handleError, retryLoad };
}
