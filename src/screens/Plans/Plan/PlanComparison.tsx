import {
  FREE_PLAN_LIMITS,
  PREMIUM_PLAN_LIMITS,
  type PlanLimits,
  type PlanUsage,
} from '@tallystar/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { formatNumber } from '../../../format';
import { useStyles } from '../../../theme';
import { buildStyles } from './PlanComparison.styles';

interface PlanComparisonProps {
  usage: PlanUsage | null;
  calendarExportCount: number | null;
}

interface ComparisonRow {
  feature: string;
  freeValue: string;
  premiumValue: string;
  usedCount: number | undefined;
}

const VALUE_TEXT_PROPS = {
  variant: 'label',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
} as const;

function formatLimit(limit: number): string {
  return limit === Infinity ? 'Unlimited' : formatNumber(limit);
}

function buildLimitRow(
  feature: string,
  limitName: keyof PlanLimits,
  usedCount: number | undefined,
): ComparisonRow {
  return {
    feature,
    freeValue: formatLimit(FREE_PLAN_LIMITS[limitName]),
    premiumValue: formatLimit(PREMIUM_PLAN_LIMITS[limitName]),
    usedCount,
  };
}

function FeatureRow({ row, isLast }: { row: ComparisonRow; isLast: boolean }): ReactElement {
  const styles = useStyles(buildStyles);
  const { feature, freeValue, premiumValue, usedCount } = row;
  const usageLabel = usedCount !== undefined && `${formatNumber(usedCount)} in this group`;
  return (
    <View
      accessible
      aria-label={[feature, usageLabel, `Free: ${freeValue}`, `Premium: ${premiumValue}`]
        .filter(Boolean)
        .join(', ')}
      style={styles.row}
    >
      <View style={[styles.featureCell, styles.divided]}>
        <AppText variant="label">{feature}</AppText>
        {usageLabel && (
          <AppText variant="caption" tone="secondary">
            {usageLabel}
          </AppText>
        )}
      </View>
      <View style={[styles.freeCell, styles.divided]}>
        <AppText {...VALUE_TEXT_PROPS} tone="secondary">
          {freeValue}
        </AppText>
      </View>
      <View style={[styles.premiumCell, isLast && styles.columnBottom]}>
        <AppText {...VALUE_TEXT_PROPS} tone="onTint">
          {premiumValue}
        </AppText>
      </View>
    </View>
  );
}

export function PlanComparison({ usage, calendarExportCount }: PlanComparisonProps): ReactElement {
  const styles = useStyles(buildStyles);
  const rows: ComparisonRow[] = [
    buildLimitRow('Members', 'maxMembers', usage?.memberCount),
    buildLimitRow('Open tasks', 'maxOpenTasks', usage?.openTaskCount),
    {
      feature: 'Group rewards',
      freeValue: 'No',
      premiumValue: 'Yes',
      usedCount: usage?.groupRewardCount,
    },
    buildLimitRow('Calendar items', 'maxCalendarExports', calendarExportCount ?? undefined),
  ];
  return (
    <Card contentStyle={styles.table}>
      <View aria-hidden style={[styles.row, styles.headerRow]}>
        <View style={styles.featureCell} />
        <View style={styles.freeCell}>
          <AppText {...VALUE_TEXT_PROPS} variant="bodyStrong">
            Free
          </AppText>
        </View>
        <View style={[styles.premiumCell, styles.columnTop]}>
          <AppText {...VALUE_TEXT_PROPS} variant="bodyStrong" tone="onTint">
            Premium
          </AppText>
        </View>
      </View>
      {rows.map((row, index) => (
        <FeatureRow key={row.feature} row={row} isLast={index === rows.length - 1} />
      ))}
    </Card>
  );
}
