import { useState, type ReactElement } from 'react';
import { formatCount } from '../../../format';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { usePinDelay } from '../../../hooks/family/usePinDelay';
import { useDevice } from '../../../hooks/session/useDevice';
import { PinEntry, type PinEntryProps } from './PinEntry';

const SECONDS_PER_MINUTE = 60;

interface PinCheckProps extends Pick<PinEntryProps, 'title' | 'onBack' | 'footer'> {
  onVerified?(): void;
}

function formatDelay(seconds: number): string {
  return seconds < SECONDS_PER_MINUTE
    ? formatCount(seconds, 'second')
    : formatCount(Math.ceil(seconds / SECONDS_PER_MINUTE), 'minute');
}

/** Asks for the active account's PIN, which also unlocks it. */
export function PinCheck({ onVerified, ...entryProps }: PinCheckProps): ReactElement {
  const { activeAccount, verifyPin } = useDevice();
  const delaySeconds = usePinDelay(activeAccount?.pin);
  const isDelayed = delaySeconds > 0;
  const [error, setError] = useState<string | null>(null);

  const verification = useAsyncAction(async (pin: string) => {
    if (await verifyPin(pin)) {
      onVerified?.();
    } else {
      setError("That's not the PIN. Try again.");
    }
  });

  return (
    <PinEntry
      {...entryProps}
      text="Enter your PIN."
      error={isDelayed ? 'Too many wrong tries.' : error}
      countdownText={isDelayed ? `Try again in ${formatDelay(delaySeconds)}.` : undefined}
      onSubmit={verification.run}
    />
  );
}
