import type { SubmittedPhoto } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Photo } from '../../../components/media/Photo/Photo';
import { AppText } from '../../../components/ui/AppText/AppText';
import { getProofLabel, useProofViewer } from '../../../hooks/enrollments/useProofViewer';
import { useStyles } from '../../../theme';
import { buildStyles } from './ProofGrid.styles';

interface ProofGridProps {
  groupId: string;
  photos: SubmittedPhoto[];
}

export function ProofGrid({ groupId, photos }: ProofGridProps): ReactElement {
  const styles = useStyles(buildStyles);
  const viewPhotos = useProofViewer(groupId);
  const hasOnePhoto = photos.length === 1;
  return (
    <View style={styles.grid}>
      {photos.map(photo => (
        <View key={photo.storageKey} style={[styles.cell, hasOnePhoto && styles.onlyCell]}>
          <Photo
            storageKey={photo.storageKey}
            label={`Photo: ${getProofLabel(photo)}`}
            onPress={() => viewPhotos(photos, photo.storageKey)}
            style={[styles.photo, hasOnePhoto && styles.onlyPhoto]}
          />
          <AppText aria-hidden variant="caption" tone="secondary" numberOfLines={2}>
            {getProofLabel(photo)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
