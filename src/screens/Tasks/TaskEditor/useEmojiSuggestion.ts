import { suggestTaskEmoji } from '@tallystar/domain';
import { useEffect } from 'react';
import type { TaskFormApi } from './taskFormValues';

/** The emoji follows the typed title for as long as it is the one that the title suggests. */
export function useEmojiSuggestion({ getValues, setValue, subscribe }: TaskFormApi): void {
  useEffect(() => {
    let suggestion = suggestTaskEmoji(getValues('title'));
    return subscribe({
      formState: { values: true },
      callback({ name, values: { title, emoji } }) {
        const isSuggested = emoji === suggestion;
        suggestion = suggestTaskEmoji(title);
        if (name === 'title' && isSuggested && emoji !== suggestion) {
          setValue('emoji', suggestion, { shouldDirty: true });
        }
      },
    });
  }, [getValues, setValue, subscribe]);
}
