import { findOpenTaskLimitError, listSetupTasks, staggerRotations } from '@tallystar/domain';
import { Fragment, useState, type ReactElement } from 'react';
import { ScrollableLoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { ChipGroup } from '../../../components/ui/ChipGroup/ChipGroup';
import { FormScrollView } from '../../../components/ui/FormScrollView/FormScrollView';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { describeError } from '../../../errors/errorMessages';
import { formatWeekday } from '../../../format/formatRecurrence';
import { useNow } from '../../../hooks/common/useNow';
import { useUserId } from '../../../hooks/common/useUserId';
import { useQuery } from '../../../hooks/data/useQuery';
import { useMembers } from '../../../hooks/groups/useMembers';
import { useTemplateBatch } from '../../../hooks/onboarding/useTemplateBatch';
import { buildActiveSeriesQuery } from '../../../queries/seriesQueries';
import { buildCurrentTasksQuery } from '../../../queries/taskQueries';
import { describeSetupTask, groupByAssignment } from './describeSetupTasks';
import type { SetupStepProps } from './setupSteps';
import { TemplateBatchBar } from './TemplateBatchBar';
import { TemplateCheckbox } from './TemplateCheckbox';

const SATURDAY = 6;
const WEEKDAY_OPTIONS = [1, 2, 3, 4, 5, 6, 7].map(value => ({
  value,
  label: formatWeekday(value, 'short'),
}));

export function TasksStep({ group, groupType, members, onNext }: SetupStepProps): ReactElement {
  const groupId = group.id;
  const now = useNow();
  const { getMember } = useMembers(groupId);
  const currentTasks = useQuery(buildCurrentTasksQuery(groupId, useUserId()));
  const activeSeries = useQuery(buildActiveSeriesQuery(groupId));
  const [meetingWeekday, setMeetingWeekday] = useState(SATURDAY);

  const setupTasks = listSetupTasks(groupType, { group, members, meetingWeekday, now });
  // A series between two occurrences has no open task, but needs its share of the limit again.
  const existingTitles = [
    ...activeSeries.documents,
    ...currentTasks.documents.filter(
      ({ status, seriesId }) =>
        status === 'open' && activeSeries.documents.every(({ id }) => id !== seriesId),
    ),
  ].map(({ title }) => title);
  const batch = useTemplateBatch('addTask', {
    groupId,
    inputs: setupTasks.map(task => ({ groupId, ...task })),
    existingTitles,
    prepareSelection: inputs => staggerRotations(inputs, activeSeries.documents),
  });
  const limitError = findOpenTaskLimitError(
    group,
    existingTitles.length + batch.unlistedCount,
    now,
  );

  const unloadedQuery = [currentTasks, activeSeries].find(({ status }) => status !== 'ready');
  if (unloadedQuery) {
    return <ScrollableLoadFallback state={unloadedQuery} />;
  }
  return (
    <>
      <FormScrollView>
        {groupType === 'club' && (
          <>
            <SectionTitle variant="overline" title="We meet on" />
            <ChipGroup
              label="We meet on"
              isFilled
              options={WEEKDAY_OPTIONS}
              value={meetingWeekday}
              onChange={setMeetingWeekday}
              disabled={batch.isAdding}
            />
          </>
        )}
        {groupByAssignment(setupTasks, userId => getMember(userId).name).map(({ title, tasks }) => (
          <Fragment key={title}>
            <SectionTitle variant="overline" title={title} />
            <ListCard>
              {tasks.map(task => (
                <TemplateCheckbox
                  key={task.title}
                  batch={batch}
                  template={task}
                  details={describeSetupTask(task)}
                  isLimitReached={limitError !== null}
                />
              ))}
            </ListCard>
          </Fragment>
        ))}
      </FormScrollView>
      <TemplateBatchBar
        groupId={groupId}
        batch={batch}
        itemName="task"
        hint={limitError && describeError(limitError)}
        onNext={onNext}
      />
    </>
  );
}
