import { buildStorageKey, countExcessCharacters, type Channel } from '@tallystar/domain';
import { useEffect, useState } from 'react';
import { useAsyncAction, type AsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useAppStore } from '../../../hooks/common/storeHooks';
import { useServices } from '../../../hooks/common/useServices';
import { useUserId } from '../../../hooks/common/useUserId';
import { draftChanged, selectDraftText } from '../../../redux/chat/channelsSlice';
import { enqueueEntry } from '../../../redux/outbox/enqueueEntry';
import { createClientId } from '../../../services/common/createClientId';
import { reportFailures } from '../../../services/errorReporter/reportFailures';

interface Draft {
  text: string;
  setText(text: string): void;
  photoFileName: string | null;
  replacePhoto(fileName: string | null): void;
  canSend: boolean;
  sending: AsyncAction<[], void>;
}

/** The message that is being written. Its text is kept on the device until it is queued. */
export function useDraft(channel: Channel): Draft {
  const { groupId, channelId } = channel;
  const store = useAppStore();
  const userId = useUserId();
  const { errorReporter, photoPicker } = useServices();
  const [text, setText] = useState(() => selectDraftText(store.getState(), channelId));
  const [photoFileName, setPhotoFileName] = useState<string | null>(null);
  // Taps that see the same draft send the same id, which the queue and the server deduplicate.
  const [messageId, setMessageId] = useState(createClientId);

  useEffect(() => {
    store.dispatch(draftChanged({ groupId, channelId, text }));
  }, [channelId, groupId, store, text]);

  const sending = useAsyncAction(async () => {
    const storageKey = buildStorageKey({ kind: 'chat', groupId, userId, photoId: messageId });
    const photo = photoFileName === null ? null : { fileName: photoFileName, storageKey };
    const message = {
      ...channel,
      id: messageId,
      senderId: userId,
      text: text.trim(),
      imageKey: photo && storageKey,
    };
    await store.dispatch(enqueueEntry({ type: 'message', message, photo }));

    // What was typed while the message was being stored starts the next draft.
    setText(currentText => (currentText.startsWith(text) ? currentText.slice(text.length) : ''));
    setPhotoFileName(null);
    setMessageId(createClientId());
  });

  return {
    text,
    setText,
    photoFileName,
    replacePhoto(fileName) {
      if (photoFileName !== null) {
        // The next launch deletes any file that is left behind.
        void reportFailures(errorReporter, 'deleteDraftPhoto', [
          photoPicker.deleteFile(photoFileName),
        ]);
      }
      setPhotoFileName(fileName);
    },
    canSend: (text.trim() !== '' || photoFileName !== null) && countExcessCharacters(text) === 0,
    sending,
  };
}
