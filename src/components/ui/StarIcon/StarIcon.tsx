import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useAppTheme } from '../../../theme';

export function StarIcon({ size }: { size?: number }): ReactElement {
  const { colors, sizes } = useAppTheme();
  return <Star size={size ?? sizes.icon} color={colors.starOutline} fill={colors.star} />;
}
