import {
  findEditRewardError,
  findGroupRewardPlanError,
  getRewardLockReason,
  isPremiumGroup,
  listRewardTemplates,
  MAX_REWARD_DESCRIPTION_LENGTH,
  MAX_REWARD_TITLE_LENGTH,
  type Group,
  type Reward,
  type RewardFieldName,
  type RewardTemplateFields,
} from '@tallystar/domain';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { BottomActionBar } from '../../components/BottomActionBar/BottomActionBar';
import { Button } from '../../components/Button/Button';
import { EmojiPicker } from '../../components/EmojiPicker/EmojiPicker';
import { FormScrollView } from '../../components/FormScrollView/FormScrollView';
import { Notice } from '../../components/Notice/Notice';
import { PlanLimitNotice } from '../../components/PlanLimitNotice/PlanLimitNotice';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { TemplatePicker } from '../../components/TemplatePicker/TemplatePicker';
import { FormTextField } from '../../components/TextField/FormTextField';
import { describeError } from '../../errors/errorMessages';
import { useOfflineReason } from '../../hooks/session/useConnectivity';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStyles } from '../../theme';
import { AvailabilityFields } from './AvailabilityFields';
import { PriceFields } from './PriceFields';
import { buildStyles } from './RewardEditor.styles';
import { convertToFormValues } from './rewardFormValues';
import { RewardTypeField } from './RewardTypeField';
import { useRewardForm, type RewardFormOptions } from './useRewardForm';

interface RewardFormProps extends Omit<RewardFormOptions, 'groupId'> {
  group: Group;
}

function describeLock(reward: Reward | null, fieldName: RewardFieldName): string | undefined {
  const reason = reward && getRewardLockReason(reward, fieldName);
  return reason ? describeError({ code: 'REWARD_LOCKED', details: { reason } }) : undefined;
}

export function RewardForm({ group, ...options }: RewardFormProps): ReactElement {
  const { reward, now } = options;
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const offlineReason = useOfflineReason();
  const { form, saveReward, isSaving, saveError, discardSheet } = useRewardForm({
    groupId: group.id,
    ...options,
  });
  const { control } = form;
  const emoji = useController({ control, name: 'emoji' }).field;
  const isGroupReward = useWatch({ control, name: 'type' }) === 'group';

  const planError = !reward && isGroupReward ? findGroupRewardPlanError(group, now) : null;
  const blockingError = reward ? findEditRewardError(reward, {}, now) : planError;
  const disabledReason = blockingError ? describeError(blockingError) : offlineReason;
  // The invalid field can be scrolled out of view.
  const validationHint =
    Object.keys(form.formState.errors).length > 0 ? 'Check the fields marked in red.' : null;

  function applyTemplate(fields: RewardTemplateFields): void {
    const expiresAt = form.getValues('expiresAt');
    form.reset(convertToFormValues({ ...fields, expiresAt }), { keepDefaultValues: true });
  }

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
      <FormScrollView>
        <View style={styles.row}>
          <EmojiPicker subject="reward" value={emoji.value} onChange={emoji.onChange} />
          <FormTextField
            control={control}
            name="title"
            label="Title"
            isLabelHidden
            characterLimit={MAX_REWARD_TITLE_LENGTH}
            style={styles.wideField}
          />
        </View>
        <FormTextField
          control={control}
          name="description"
          label="Description (optional)"
          isLabelHidden
          multiline
          characterLimit={MAX_REWARD_DESCRIPTION_LENGTH}
        />
        <RewardTypeField control={control} lockMessage={describeLock(reward, 'type')} />
        {planError && <PlanLimitNotice groupId={group.id} error={planError} />}
        <PriceFields control={control} lockMessage={describeLock(reward, 'cost')} />
        <AvailabilityFields control={control} now={now} />
      </FormScrollView>
      <BottomActionBar hint={disabledReason ?? validationHint}>
        {saveError && !disabledReason && <Notice tone="danger" text={describeError(saveError)} />}
        <Button
          label="Save reward"
          isLoading={isSaving}
          disabled={!!disabledReason}
          onPress={saveReward}
        />
      </BottomActionBar>
      {discardSheet}
    </Screen>
  );
}
