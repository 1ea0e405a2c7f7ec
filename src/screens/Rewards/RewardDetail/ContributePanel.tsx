import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { NumberStepper } from '../../../components/forms/NumberStepper/NumberStepper';
import { AppText } from '../../../components/ui/AppText/AppText';
import { BottomActionBar } from '../../../components/ui/BottomActionBar/BottomActionBar';
import { Button } from '../../../components/ui/Button/Button';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { StarIcon } from '../../../components/ui/StarIcon/StarIcon';
import { formatStars } from '../../../format';
import type {
  ContributionDraft,
  ContributionField,
} from '../../../hooks/rewards/useContributionField';
import { useIsNarrowWindow } from '../../../hooks/ui/useIsNarrowWindow';
import { useAppTheme } from '../../../theme';

interface ContributePanelProps {
  field: ContributionField;
  starBalance: number;
  onContribute(draft: ContributionDraft): void;
}

const AMOUNT_STEP = 5;

export function ContributePanel({
  field: { text, setText, maxStars, isDisabled, message, draft },
  starBalance,
  onContribute,
}: ContributePanelProps): ReactElement {
  const { sizes } = useAppTheme();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  // The confirmation repeats the refund terms, so the list gets their space when it is scarce.
  const isCompact = useIsNarrowWindow() || isKeyboardVisible;
  return (
    <BottomActionBar isRounded>
      <SectionTitle
        title="Chip in"
        trailing={
          <AppText variant="caption" tone="secondary">
            {`You have ${formatStars(starBalance)}`}
          </AppText>
        }
      />
      {!isDisabled && (
        <NumberStepper
          variant="large"
          label="Stars"
          leading={<StarIcon size={sizes.iconLarge} />}
          value={text}
          onChange={setText}
          min={1}
          max={maxStars}
          step={AMOUNT_STEP}
        />
      )}
      {message && (
        <AppText variant="captionStrong" tone={message.tone} isCentered>
          {message.text}
        </AppText>
      )}
      <Button
        label={draft ? `Contribute ${formatStars(draft.stars)}` : 'Contribute'}
        disabled={!draft}
        onPress={() => draft && onContribute(draft)}
      />
      {!isDisabled && !isCompact && (
        <AppText variant="footnote" tone="secondary" isCentered>
          Stars come back only if this reward expires or is called off.
        </AppText>
      )}
    </BottomActionBar>
  );
}
