import type { ReactElement } from 'react';
import { useStyles } from '../../../theme';
import { Photo } from '../../media/Photo/Photo';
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
