import type { SetupStep } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { buildStyles } from './SetupProgressBar.styles';

const COUNTED_STEPS: SetupStep[] = ['members', 'tasks', 'rewards'];

export function SetupProgressBar({ step }: { step: SetupStep }): ReactElement {
  const styles = useStyles(buildStyles);
  const stepIndex = COUNTED_STEPS.indexOf(step);
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${stepIndex + 1} of ${COUNTED_STEPS.length}`}
      style={styles.bar}
    >
      {COUNTED_STEPS.map((countedStep, index) => (
        <View key={countedStep} style={[styles.segment, index <= stepIndex && styles.filled]} />
      ))}
    </View>
  );
}
