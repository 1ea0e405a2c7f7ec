import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useAppTheme, useStyles } from '../../../theme';
import { ConfirmSheet } from '../../ui/ConfirmSheet/ConfirmSheet';
import { ProofThumbnail } from '../ProofThumbnail/ProofThumbnail';
import type { ChecklistItem } from './checklistItems';
import { PhotoMenu } from './PhotoMenu';
import { buildStyles } from './photoSlot.styles';

interface AttachedPhotoProps {
  item: ChecklistItem;
  storageKey: string;
  onView(storageKey: string): void;
  onReplace(): void;
  onRemove(): void;
}

/** A thumbnail with its upload status. Pressing it offers to view, replace or remove the photo. */
export function AttachedPhoto({
  item,
  storageKey,
  onView,
  onReplace,
  onRemove,
}: AttachedPhotoProps): ReactElement {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  const [openSheet, setOpenSheet] = useState<'menu' | 'remove' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { uploadStatus } = item;

  return (
    <View>
      <ProofThumbnail
        storageKey={storageKey}
        subject={item.title}
        onPress={() => setOpenSheet('menu')}
      />
      {uploadStatus && (
        <View
          aria-hidden
          style={[styles.slot, styles.overlay, uploadStatus === 'failed' && styles.failedOverlay]}
        >
          {uploadStatus === 'waiting' && <Clock size={sizes.icon} color={colors.onSolid} />}
          {uploadStatus === 'uploading' && <ActivityIndicator color={colors.onSolid} />}
          {uploadStatus === 'failed' && <CircleAlert size={sizes.icon} color={colors.onSolid} />}
        </View>
      )}
      {openSheet === 'menu' && (
        <PhotoMenu
          item={item}
          onView={() => onView(storageKey)}
          onReplace={onReplace}
          onRemove={() => setOpenSheet('remove')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'remove' && (
        <ConfirmSheet
          isVisible
          title="Remove this photo?"
          message={
            item.photoRequired
              ? "You'll need to add another one before you can submit."
              : "It won't be part of your submission."
          }
          confirmLabel="Remove photo"
          isDestructive
          onConfirm={() => {
            closeSheet();
            onRemove();
          }}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
