import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../src/components/ui/Chip/Chip';
import { SectionTitle } from '../../../src/components/ui/SectionTitle/SectionTitle';
import { useStyles } from '../../../src/theme';
import { showToast } from '../../../src/toast/showToast';
import { buildStyles } from './DevMenu.styles';

export interface DevAction {
  label: string;
  run(): Promise<void> | void;
  /** For an action without a visible effect. */
  successMessage?: string;
  isSelected?: boolean;
}

interface ActionChipsProps {
  title: string;
  actions: DevAction[];
  role?: 'button' | 'radio' | 'checkbox';
  onActionStart?(): void;
}

async function runAction({ label, run, successMessage }: DevAction): Promise<void> {
  try {
    await run();
    if (successMessage) {
      showToast({ tone: 'neutral', title: label, message: successMessage });
    }
  } catch (error) {
    showToast({ tone: 'danger', title: `${label} failed`, message: String(error) });
  }
}

export function ActionChips({
  title,
  actions,
  role,
  onActionStart,
}: ActionChipsProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.section}>
      <SectionTitle variant="overline" title={title} />
      <View style={styles.chips}>
        {actions.map(action => (
          <Chip
            key={action.label}
            label={action.label}
            role={role}
            isSelected={action.isSelected}
            onPress={() => {
              onActionStart?.();
              void runAction(action);
            }}
          />
        ))}
      </View>
    </View>
  );
}
