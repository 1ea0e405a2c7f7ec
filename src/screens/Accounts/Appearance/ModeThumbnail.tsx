import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StarIcon } from '../../../components/ui/StarIcon/StarIcon';
import {
  getThemeColors,
  useStyles,
  type AccentName,
  type AppearanceMode,
  type AppTheme,
} from '../../../theme';
import { buildStyles } from './ModeThumbnail.styles';

const STAR_SIZE = 11;

interface ModeThumbnailProps {
  mode: AppearanceMode;
  accent: AccentName;
  isSelected: boolean;
}

function ThemePreview({ colors }: Pick<AppTheme, 'colors'>): ReactElement {
  const styles = useStyles(buildStyles);
  const card = (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <View style={[styles.textLine, { backgroundColor: colors.controlInactive }]} />
      <StarIcon size={STAR_SIZE} />
    </View>
  );
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View style={[styles.header, { backgroundColor: colors.tint }]} />
      {card}
      {card}
      <View style={[styles.button, { backgroundColor: colors.primary }]} />
    </View>
  );
}

/** A miniature screen in the colors of `mode`. For `system` it is half light and half dark. */
export function ModeThumbnail({ mode, accent, isSelected }: ModeThumbnailProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View aria-hidden style={[styles.frame, isSelected && styles.selectedFrame]}>
      <ThemePreview colors={getThemeColors(mode === 'dark' ? 'dark' : 'light', accent)} />
      {mode === 'system' && (
        <View style={styles.rightHalf}>
          <View style={styles.fullWidth}>
            <ThemePreview colors={getThemeColors('dark', accent)} />
          </View>
        </View>
      )}
    </View>
  );
}
