import type { ReactElement } from 'react';
import { Photo } from '../../../components/media/Photo/Photo';
import { useStyles } from '../../../theme';
import { buildStyles } from './ProofThumbnail.styles';

interface ProofThumbnailProps {
  storageKey: string;
  /** What the photo shows. */
  subject: string;
  onPress(): void;
}

export function ProofThumbnail({ subject, ...photoProps }: ProofThumbnailProps): ReactElement {
  const styles = useStyles(buildStyles);
  return <Photo {...photoProps} isCompact label={`Photo: ${subject}`} style={styles.photo} />;
}
