import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppLogo } from '../../../components/ui/AppLogo/AppLogo';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { useAppTheme, useStyles } from '../../../theme';
import { buildStyles } from './PlanSummary.styles';

interface PlanSummaryProps {
  isPremium: boolean;
  description: string;
}

export function PlanSummary({ isPremium, description }: PlanSummaryProps): ReactElement {
  const { sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  return (
    <Card variant="tint" contentStyle={styles.content}>
      <View style={styles.details}>
        <AppText variant="overline" tone="onTint">
          {isPremium ? 'Current plan' : 'Now on Free'}
        </AppText>
        <AppText role="heading" variant="heading" tone="onTint">
          {isPremium ? 'Tallystar Premium' : 'Do more with Premium'}
        </AppText>
        <AppText tone="onTint">{description}</AppText>
      </View>
      <AppLogo size={sizes.control} />
    </Card>
  );
}
