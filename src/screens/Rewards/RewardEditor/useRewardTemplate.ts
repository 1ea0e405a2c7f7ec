import type { RewardTemplateFields } from '@tallystar/domain';
import { useRef } from 'react';
import { convertToFormValues, type RewardFormApi } from './rewardFormValues';

/** Returns a function that fills `form` from a template, and keeps the settings the admin chose. */
export function useRewardTemplate(form: RewardFormApi): (fields: RewardTemplateFields) => void {
  // A value that differs from the last one that the form was given is the admin's own.
  const suggestedValuesRef = useRef(form.getValues());

  return fields => {
    const suggestedValues = suggestedValuesRef.current;
    const templateValues = convertToFormValues(fields);
    const { cost, expiresAt, eligibleUserIds, hasStock, stock, isCash, cashAmount, currency } =
      form.getValues();
    suggestedValuesRef.current = templateValues;
    form.reset(
      {
        ...templateValues,
        expiresAt,
        eligibleUserIds,
        ...(cost !== suggestedValues.cost && { cost }),
        ...(hasStock && { hasStock, stock }),
        ...(cashAmount !== suggestedValues.cashAmount && { isCash, cashAmount, currency }),
      },
      { keepDefaultValues: true },
    );
  };
}
