import { buildTaskFromTemplate, type Group, type TaskTemplateFields } from '@tallystar/domain';
import isDeepEqual from 'fast-deep-equal';
import { useRef } from 'react';
import {
  convertToFormValues,
  getBlankFields,
  type TaskFormApi,
  type TaskFormValues,
} from './taskFormValues';

/** Returns a function that fills `form` from a template, and keeps every setting the user chose. */
export function useTaskTemplate(
  form: TaskFormApi,
  group: Group,
): (fields: TaskTemplateFields) => void {
  // The blank values, or the previous template's. What differs from them is the user's own.
  const presetValuesRef = useRef(convertToFormValues(getBlankFields(group)));

  return fields => {
    const currentValues = form.getValues();
    const templateValues = convertToFormValues(buildTaskFromTemplate(fields, group, Date.now()));

    function selectSource(...names: (keyof TaskFormValues)[]): TaskFormValues {
      const isUnchanged = names.every(name =>
        isDeepEqual(currentValues[name], presetValuesRef.current[name]),
      );
      return isUnchanged ? templateValues : currentValues;
    }

    // A rotation needs a recurrence, which a template may lack.
    const keepsSchedule = currentValues.assignment?.mode === 'rotation' && !fields.schedule;
    const { deadline, recurrence, isDueDayOnly } = keepsSchedule
      ? currentValues
      : selectSource('deadline', 'recurrence');
    form.reset(
      {
        ...templateValues,
        stars: selectSource('stars').stars,
        maxEnrollees: selectSource('maxEnrollees').maxEnrollees,
        photoRequired: selectSource('photoRequired').photoRequired,
        assignment: currentValues.assignment,
        approvalRequired: currentValues.approvalRequired,
        deadline,
        recurrence,
        isDueDayOnly,
      },
      { keepDefaultValues: true },
    );
    presetValuesRef.current = templateValues;
  };
}
