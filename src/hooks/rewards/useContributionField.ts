import {
  buildIntegerSchema,
  getMaxContribution,
  getRemainingCost,
  parseInteger,
  type Reward,
} from '@tallystar/domain';
import { useState } from 'react';
import { formatNumber } from '../../format';
import type { TextTone } from '../../theme';
import { useStarCommand } from '../actions/useStarCommand';
import { useAnnouncement } from '../ui/useAnnouncement';

const SUGGESTED_AMOUNT = '10';

export interface ContributionDraft {
  reward: Reward;
  stars: number;
  starBalance: number;
  /** Called once the stars are sent, to reset the field that they were typed in. */
  onSent(): void;
}

export interface ContributionField {
  text: string;
  setText(text: string): void;
  maxStars: number;
  isDisabled: boolean;
  /** Why nothing can be contributed, or why the amount can go no higher. */
  message: { text: string; tone: TextTone } | null;
  /** Zero until the member edits the amount, so that a suggestion never looks like progress. */
  previewStars: number;
  /** Null while the field is disabled or its text is not a valid amount. */
  draft: ContributionDraft | null;
}

/** The amount to contribute, capped at the lower of `starBalance` and the remaining cost. */
export function useContributionField(reward: Reward, starBalance: number): ContributionField {
  const [editedText, setEditedText] = useState<string | null>(null);
  const transfer = useStarCommand('contributeStars', {
    subjectId: reward.id,
    title: reward.title,
  });
  const maxStars = getMaxContribution(reward, starBalance);

  function capAmount(amount: string): string {
    return parseInteger(amount) > maxStars ? String(maxStars) : amount;
  }

  // Capped again on each render, since another member's contribution lowers `maxStars`.
  const text = capAmount(editedText ?? SUGGESTED_AMOUNT);
  const stars = parseInteger(text);
  const inputError = buildIntegerSchema(1, maxStars).safeParse(stars).error?.issues[0]?.message;
  const disabledReason =
    transfer.disabledReason ?? (starBalance === 0 ? 'Earn stars on a task to chip in.' : undefined);

  function getMessage(): ContributionField['message'] {
    if (disabledReason) {
      return { text: disabledReason, tone: 'secondary' };
    }
    if (inputError) {
      return { text: inputError, tone: text === '' ? 'secondary' : 'danger' };
    }
    if (stars === getRemainingCost(reward)) {
      return {
        text: `Only ${formatNumber(stars)} more needed. This finishes it!`,
        tone: 'primary',
      };
    }
    return stars === starBalance
      ? { text: "That's all the stars you have.", tone: 'secondary' }
      : null;
  }

  const canSend = !disabledReason && !inputError;
  const message = getMessage();
  // Every card of a list would otherwise speak when it mounts.
  useAnnouncement([editedText === null ? null : message?.text]);

  return {
    text,
    setText: nextText => setEditedText(capAmount(nextText)),
    maxStars,
    isDisabled: !!disabledReason,
    message,
    previewStars: canSend && editedText !== null ? stars : 0,
    draft: canSend ? { reward, stars, starBalance, onSent: () => setEditedText(null) } : null,
  };
}
