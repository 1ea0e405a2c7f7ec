import type { Message } from '@tallystar/domain';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { Photo } from '../../media/Photo/Photo';

interface MessagePhotoProps {
  message: Pick<Message, 'groupId' | 'imageKey'>;
  senderName: string;
  style: StyleProp<ViewStyle>;
  onLongPress?(): void;
}

/** The message's photo, if it has one. A press opens it at full size. */
export function MessagePhoto({
  message: { groupId, imageKey },
  senderName,
  ...photoProps
}: MessagePhotoProps): ReactElement | null {
  const navigation = useAppNavigation();
  if (imageKey === null) {
    return null;
  }
  const photo = { storageKey: imageKey, label: `Photo from ${senderName}` };
  return (
    <Photo
      {...photo}
      {...photoProps}
      onPress={() =>
        navigation.navigate('PhotoViewer', { groupId, photos: [photo], initialIndex: 0 })
      }
    />
  );
}
