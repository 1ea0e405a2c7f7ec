import Check from 'lucide-react-native/icons/check';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { useAppTheme, useStyles } from '../../../theme';
import { buildStyles } from './DayResultCell.styles';
import type { GridDay } from './gridDays';

const COUNT_TONES = {
  pending: 'default',
  upcoming: 'secondary',
  partlyDone: 'warning',
  notDone: 'danger',
} as const;

type DayVariant = 'done' | 'absent' | 'nothingDue' | keyof typeof COUNT_TONES;

const LEGEND_ITEMS: { variant: DayVariant; label: string }[] = [
  { variant: 'done', label: 'Done' },
  { variant: 'partlyDone', label: 'Some' },
  { variant: 'notDone', label: 'None' },
  { variant: 'pending', label: 'To do' },
  { variant: 'absent', label: 'Away' },
];

function getVariant({ result, doneCount, isFuture }: GridDay): DayVariant {
  if (result === 'incomplete') {
    return doneCount > 0 ? 'partlyDone' : 'notDone';
  }
  return result === 'pending' && isFuture ? 'upcoming' : result;
}

/** One day of a week. */
export function DayResultCell({ day }: { day: GridDay }): ReactElement {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  const variant = getVariant(day);
  switch (variant) {
    case 'done':
      return (
        <View style={[styles.cell, styles.done]}>
          <Check size={sizes.iconSmall} color={colors.onPrimary} />
        </View>
      );
    case 'absent':
      return (
        <View style={styles.cell}>
          <Plane size={sizes.iconSmall} color={colors.textSecondary} />
        </View>
      );
    case 'nothingDue':
      return (
        <View style={styles.cell}>
          <AppText tone="secondary" allowFontScaling={false}>
            ·
          </AppText>
        </View>
      );
    default:
      return (
        <View style={[styles.cell, styles[variant]]}>
          <AppText
            variant="captionStrong"
            tone={COUNT_TONES[variant]}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {`${day.doneCount}/${day.dueCount}`}
          </AppText>
        </View>
      );
  }
}

/** One day of a month. Too narrow for an icon, so its height and outline repeat what its color says. */
export function DayBar({ day }: { day: GridDay }): ReactElement {
  return <VariantBar variant={getVariant(day)} />;
}

function VariantBar({ variant }: { variant: DayVariant }): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.barTrack}>
      <View style={[styles.bar, styles[`${variant}Bar`]]} />
    </View>
  );
}

export function DayBarLegend(): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_ITEMS.map(({ variant, label }) => (
        <View key={variant} style={styles.legendItem}>
          <View style={styles.legendBar}>
            <VariantBar variant={variant} />
          </View>
          <AppText variant="footnote" tone="secondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
