import { useState, type ReactElement } from 'react';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useDevice } from '../../../hooks/session/useDevice';
import { PinEntry, type PinEntryProps } from './PinEntry';

interface PinSetupProps extends Pick<PinEntryProps, 'onBack' | 'footer'> {
  onSaved?(): void;
}

/** Asks twice for a new PIN, and saves it for the active account. */
export function PinSetup({ onSaved, ...entryProps }: PinSetupProps): ReactElement {
  const { savePin } = useDevice();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  const submission = useAsyncAction(async (pin: string) => {
    if (pin === firstPin) {
      await savePin(pin);
      onSaved?.();
    } else {
      setHasMismatch(firstPin !== null);
      setFirstPin(firstPin === null ? pin : null);
    }
  });

  return (
    <PinEntry
      {...entryProps}
      title={firstPin === null ? 'Choose a PIN' : 'Enter it again'}
      text={
        firstPin === null
          ? 'It keeps others on this device\nout of your account.'
          : "So we know it's the one you meant."
      }
      error={hasMismatch ? "Those didn't match. Choose your PIN again." : null}
      onSubmit={submission.run}
    />
  );
}
