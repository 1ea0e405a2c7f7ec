import ImageIcon from 'lucide-react-native/icons/image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { TASK_PHOTO_LABEL } from '../../../hooks/enrollments/useProofViewer';
import { useAppTheme, useStyles } from '../../../theme';
import { ListRow, type ListRowProps } from '../../ui/ListRow/ListRow';
import { buildStyles } from './TaskPhotoRow.styles';

interface TaskPhotoRowProps extends Pick<ListRowProps, 'subtitle' | 'subtitleTone' | 'action'> {
  /** Makes the row a button that adds the photo. */
  onAdd?(): void;
}

export function TaskPhotoRow({ onAdd, ...rowProps }: TaskPhotoRowProps): ReactElement {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  const Icon = onAdd ? ImagePlus : ImageIcon;
  return (
    <ListRow
      {...rowProps}
      title={onAdd ? 'Add a photo of the whole task' : TASK_PHOTO_LABEL}
      titleTone={onAdd ? 'primary' : 'default'}
      leading={<Icon size={sizes.iconLarge} color={colors.primary} style={styles.icon} />}
      onPress={onAdd}
    />
  );
}
