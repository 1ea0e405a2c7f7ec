import type { SetupStep } from '@tallystar/domain';
import X from 'lucide-react-native/icons/x';
import type { ComponentType, ReactElement } from 'react';
import { ScrollableLoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { Screen } from '../../../components/common/Screen/Screen';
import { Button } from '../../../components/ui/Button/Button';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { TAP_GUARD_DURATION_MS, TapGuard } from '../../../components/ui/TapGuard/TapGuard';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useMembers } from '../../../hooks/groups/useMembers';
import { useHasRecentlyChanged } from '../../../hooks/ui/useHasRecentlyChanged';
import type { RootScreenProps } from '../../../routes/routes';
import { GroupTypeStep } from './GroupTypeStep';
import { MembersStep } from './MembersStep';
import { RewardsStep } from './RewardsStep';
import { SetupProgressBar } from './SetupProgressBar';
import { STEP_DEFINITIONS, type SetupStepProps } from './setupSteps';
import { SummaryStep } from './SummaryStep';
import { TasksStep } from './TasksStep';

const STEP_COMPONENTS: Record<SetupStep, ComponentType<SetupStepProps>> = {
  members: MembersStep,
  tasks: TasksStep,
  rewards: RewardsStep,
  summary: SummaryStep,
};

/** Each step is a route of its own above the group, so that Back returns to the previous step. */
export function GroupSetupScreen({
  navigation,
  route,
}: RootScreenProps<'GroupSetup'>): ReactElement {
  const { groupId, groupType, step } = route.params;
  const { group, ...groupState } = useGroup(groupId);
  const { members, ...membersState } = useMembers(groupId);
  const hasJustOpened = useHasRecentlyChanged(null, TAP_GUARD_DURATION_MS, { includesMount: true });
  const { title, subtitle, nextStep } = STEP_DEFINITIONS[step];

  function openGroup(): void {
    navigation.popTo('GroupHome', { groupId });
  }

  function openNextStep(): void {
    // A save can finish after the user has left this step.
    if (!navigation.isFocused()) {
      return;
    }
    if (nextStep) {
      navigation.push('GroupSetup', { ...route.params, step: nextStep });
    } else {
      openGroup();
    }
  }

  function renderStep(): ReactElement {
    if (!groupType) {
      return (
        <GroupTypeStep
          onSelect={type => navigation.push('GroupSetup', { ...route.params, groupType: type })}
        />
      );
    }
    if (!group || membersState.status !== 'ready') {
      return <ScrollableLoadFallback state={group ? membersState : groupState} />;
    }
    const Step = STEP_COMPONENTS[step];
    return <Step group={group} groupType={groupType} members={members} onNext={openNextStep} />;
  }

  const header = groupType ? (
    <ScreenHeader
      variant="tinted"
      title={title}
      subtitle={subtitle}
      onBack={navigation.goBack}
      actions={nextStep && <IconButton icon={X} label="Skip setup" onPress={openGroup} />}
    >
      {nextStep && <SetupProgressBar step={step} />}
    </ScreenHeader>
  ) : (
    <ScreenHeader
      variant="tinted"
      title="Who is it for?"
      subtitle={group?.name}
      actions={
        <Button label="Skip" accessibilityLabel="Skip setup" variant="text" onPress={openGroup} />
      }
    />
  );

  return (
    <Screen header={header}>
      {renderStep()}
      <TapGuard isActive={hasJustOpened} />
    </Screen>
  );
}
