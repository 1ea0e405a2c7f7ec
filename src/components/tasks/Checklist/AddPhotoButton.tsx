import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useAppTheme, useStyles } from '../../../theme';
import { AppPressable } from '../../ui/AppPressable/AppPressable';
import { buildStyles } from './photoSlot.styles';

interface AddPhotoButtonProps {
  subject: string;
  onPress(): void;
}

export function AddPhotoButton({ subject, onPress }: AddPhotoButtonProps): ReactElement {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  return (
    <AppPressable
      aria-label={`Add a photo for ${subject}`}
      onPress={() => onPress()}
      style={[styles.slot, styles.empty]}
    >
      <Camera size={sizes.icon} color={colors.onWarning} />
    </AppPressable>
  );
}
