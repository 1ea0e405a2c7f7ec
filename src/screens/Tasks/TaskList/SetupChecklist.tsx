import type { SetupStep } from '@tallystar/domain';
import Check from 'lucide-react-native/icons/check';
import Gift from 'lucide-react-native/icons/gift';
import ListChecks from 'lucide-react-native/icons/list-checks';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { useStyles } from '../../../theme';
import { buildStyles } from './SetupChecklist.styles';
import type { SetupProgress } from './useGroupSetup';

interface SetupChecklistProps {
  progress: SetupProgress;
  onOpenStep(step: SetupStep): void;
}

/** Leads back to the steps of the setup that were skipped. */
export function SetupChecklist({ progress, onOpenStep }: SetupChecklistProps): ReactElement {
  const styles = useStyles(buildStyles);
  const steps = [
    {
      step: 'members',
      title: 'Add people',
      subtitle: 'Invite them, or add a child',
      icon: UserPlus,
      isDone: progress.hasMember,
    },
    {
      step: 'tasks',
      title: 'Add tasks',
      subtitle: 'Ways to earn stars',
      icon: ListChecks,
      isDone: progress.hasTask,
    },
    {
      step: 'rewards',
      title: 'Add a reward',
      subtitle: 'Something to save for',
      icon: Gift,
      isDone: progress.hasReward,
    },
  ] as const;
  const doneCount = steps.filter(({ isDone }) => isDone).length;

  return (
    <Card variant="tint" contentStyle={styles.content}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" tone="onTint" style={styles.title}>
          Get started
        </AppText>
        <AppText variant="captionStrong" tone="onTint">
          {`${doneCount} of ${steps.length} done`}
        </AppText>
      </View>
      <ListCard style={styles.steps}>
        {steps.map(({ step, title, subtitle, icon, isDone }) =>
          isDone ? (
            <ListRow
              key={title}
              title={title}
              accessibilityLabel={`${title}, done`}
              leading={<IconTile icon={Check} />}
              isStruckThrough
            />
          ) : (
            <ListRow
              key={title}
              title={title}
              subtitle={subtitle}
              leading={<IconTile icon={icon} />}
              hasChevron
              onPress={() => onOpenStep(step)}
            />
          ),
        )}
      </ListCard>
    </Card>
  );
}
