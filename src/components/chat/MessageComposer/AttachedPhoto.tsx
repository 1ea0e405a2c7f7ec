import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { useServices } from '../../../hooks/common/useServices';
import { useStyles } from '../../../theme';
import { IconButton } from '../../ui/IconButton/IconButton';
import { ListRow } from '../../ui/ListRow/ListRow';
import { buildStyles } from './MessageComposer.styles';

interface AttachedPhotoProps {
  fileName: string;
  onRemove(): void;
}

export function AttachedPhoto({ fileName, onRemove }: AttachedPhotoProps): ReactElement {
  const styles = useStyles(buildStyles);
  const { photoPicker } = useServices();
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    // The write queue reports a missing file when the message is sent.
    photoPicker.getFileUri(fileName).then(setUri, () => setUri(null));
  }, [fileName, photoPicker]);

  return (
    <ListRow
      isCompact
      title="Photo attached"
      subtitle="A caption is optional."
      leading={<Image source={uri} style={styles.thumbnail} />}
      action={<IconButton icon={X} label="Remove photo" variant="plain" onPress={onRemove} />}
    />
  );
}
