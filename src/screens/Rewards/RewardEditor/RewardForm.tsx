import {
  getRewardLockReason,
  isPremiumGroup,
  listRewardTemplates,
  type Group,
  type Reward,
  type RewardFieldName,
  type RewardFields,
} from '@tallystar/domain';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Screen } from '../../../components/common/Screen/Screen';
import { EditorSaveBar } from '../../../components/forms/Editor/EditorSaveBar';
import { EditorTextFields } from '../../../components/forms/Editor/EditorTextFields';
import { useEditorExit } from '../../../components/forms/Editor/useEditorExit';
import { PlanLimitNotice } from '../../../components/plans/PlanLimitNotice/PlanLimitNotice';
import { TemplatePicker } from '../../../components/templates/TemplatePicker/TemplatePicker';
import { FormScrollView } from '../../../components/ui/FormScrollView/FormScrollView';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { describeError } from '../../../errors/errorMessages';
import { createSchemaResolver } from '../../../forms/createSchemaResolver';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { AvailabilityFields } from './AvailabilityFields';
import { EligibilityField } from './EligibilityField';
import { PriceFields } from './PriceFields';
import { buildRewardFormSchema, convertToFormValues } from './rewardFormValues';
import { RewardTypeField } from './RewardTypeField';
import { useLockedPriceReset } from './useLockedPriceReset';
import { useRewardSave } from './useRewardSave';
import { useRewardTemplate } from './useRewardTemplate';

interface RewardFormProps {
  group: Group;
  /** The current state of the reward being edited. Null for a new reward. */
  reward: Reward | null;
  /** Read once, when the form mounts. */
  initialFields: RewardFields;
  now: number;
}

function describeLock(reward: Reward | null, fieldName: RewardFieldName): string | undefined {
  const reason = reward && getRewardLockReason(reward, fieldName);
  return reason ? describeError({ code: 'REWARD_LOCKED', details: { reason } }) : undefined;
}

export function RewardForm({ group, reward, initialFields, now }: RewardFormProps): ReactElement {
  const groupId = group.id;
  const navigation = useAppNavigation();
  const form = useForm({
    defaultValues: convertToFormValues(initialFields),
    resolver: createSchemaResolver(buildRewardFormSchema(now)),
  });
  const { control } = form;
  const { saveFields, planLimitError, ...saveState } = useRewardSave({ group, reward, form, now });
  const { discardSheet, isSaved, saveAndExit } = useEditorExit({
    form,
    command: saveState.command,
    saveEdit: saveFields,
    openDetail: rewardId =>
      reward ? navigation.goBack() : navigation.replace('RewardDetail', { groupId, rewardId }),
  });
  useLockedPriceReset(form, reward);
  const applyTemplate = useRewardTemplate(form);

  const templatePicker = (
    <TemplatePicker
      templates={listRewardTemplates(isPremiumGroup(group, now))}
      getTexts={() => form.getValues()}
      onApply={applyTemplate}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={reward ? 'Edit reward' : 'New reward'}
          onBack={navigation.goBack}
          actions={!reward && templatePicker}
        />
      }
    >
      <FormProvider {...form}>
        <FormScrollView>
          <EditorTextFields subject="reward" />
          <RewardTypeField control={control} lockMessage={describeLock(reward, 'type')} />
          {planLimitError && <PlanLimitNotice groupId={groupId} error={planLimitError} />}
          <EligibilityField control={control} groupId={groupId} />
          <PriceFields control={control} lockMessage={describeLock(reward, 'cost')} />
          <AvailabilityFields control={control} now={now} />
        </FormScrollView>
        <EditorSaveBar
          groupId={groupId}
          subject="reward"
          state={saveState}
          isSaved={isSaved}
          onSave={form.handleSubmit(saveAndExit)}
        />
      </FormProvider>
      {discardSheet}
    </Screen>
  );
}
