import isDeepEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';

/** Returns the chosen value until the profile's listener confirms it or the write fails, and a setter. */
export function useProfileSetting<Value>(
  savedValue: Value,
  saveValue: (value: Value) => Promise<void>,
): [value: Value, setValue: (value: Value) => void] {
  const [pendingChange, setPendingChange] = useState<{ value: Value } | null>(null);
  if (pendingChange && isDeepEqual(pendingChange.value, savedValue)) {
    setPendingChange(null);
  }

  const saving = useAsyncAction(async (value: Value) => {
    setPendingChange({ value });
    try {
      await saveValue(value);
    } catch (error) {
      setPendingChange(null);
      throw error;
    }
  });

  return [pendingChange ? pendingChange.value : savedValue, saving.run];
}
