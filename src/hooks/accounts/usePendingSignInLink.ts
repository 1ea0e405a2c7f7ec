import { magicLinkCodeSchema } from '@tallystar/domain';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

const SIGN_IN_URL_PATTERN = /^tallystar:\/\/sign-in\/?(\?|$)/i;

export interface PendingSignInLink {
  /** Null when no link is waiting, and empty for a link whose code is malformed. */
  code: string | null;
  clearCode(): void;
}

/** The sign-in link that launched or resumed the app, until it is handled. */
export function usePendingSignInLink(): PendingSignInLink {
  const [code, setCode] = useState<string | null>(null);

  useEffect(() => {
    function receiveUrl(url: string | null): void {
      if (url && SIGN_IN_URL_PATTERN.test(url)) {
        setCode(magicLinkCodeSchema.safeParse(url).data ?? '');
      }
    }

    void Linking.getInitialURL().then(receiveUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => receiveUrl(url));
    return () => subscription.remove();
  }, []);

  return { code, clearCode: () => setCode(null) };
}
