import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import { buildStyles } from './StatGrid.styles';

interface StatGridItem {
  label: string;
  value: string;
  accessibilityLabel?: string;
}

/** A row of labelled figures inside a tinted header. */
export function StatGrid({ items }: { items: StatGridItem[] }): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <Card variant="onTint" contentStyle={styles.grid}>
      {items.map(({ label, value, accessibilityLabel = `${label}: ${value}` }) => (
        <View key={label} accessible aria-label={accessibilityLabel} style={styles.item}>
          <AppText variant="heading" tone="onTint">
            {value}
          </AppText>
          <AppText variant="caption" tone="onTint">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
