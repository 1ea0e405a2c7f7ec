import { Linking } from 'react-native';
import type { ErrorReporter } from '../errorReporter/ErrorReporter';
import { reportFailures } from '../errorReporter/reportFailures';
import type { IncomingLinks } from './IncomingLinks';

/**
 * Call it while the entry file loads. After a background run has started JavaScript on iOS, the
 * link that opens the app is no initial URL, only an event that precedes the first render.
 */
export function createIncomingLinks(errorReporter: ErrorReporter): IncomingLinks {
  let currentListener: ((url: string) => void) | null = null;
  let bufferedUrl: string | null = null;

  function deliverUrl(url: string | null): void {
    bufferedUrl = currentListener ? null : url;
    if (url) {
      currentListener?.(url);
    }
  }

  Linking.addEventListener('url', ({ url }) => deliverUrl(url));

  return {
    onUrl(listener) {
      currentListener = listener;
      if (bufferedUrl) {
        deliverUrl(bufferedUrl);
      } else {
        void reportFailures(errorReporter, 'readInitialUrl', [
          Linking.getInitialURL().then(deliverUrl),
        ]);
      }
      return () => {
        currentListener = null;
      };
    },
  };
}
