import type { Group, GroupType, Membership, SetupStep } from '@tallystar/domain';

export interface SetupStepProps {
  group: Group;
  groupType: GroupType;
  members: Membership[];
  onNext(): void;
}

interface StepDefinition {
  title: string;
  subtitle: string;
  /** Null for the step that ends the setup. */
  nextStep: SetupStep | null;
}

export const STEP_DEFINITIONS: Record<SetupStep, StepDefinition> = {
  members: { title: 'Add your people', subtitle: 'You can add more any time.', nextStep: 'tasks' },
  tasks: { title: 'Pick routines', subtitle: 'Each repeats by itself.', nextStep: 'rewards' },
  rewards: { title: 'Pick rewards', subtitle: 'What the stars are for.', nextStep: 'summary' },
  summary: { title: 'You’re all set', subtitle: 'You can change any of it.', nextStep: null },
};
