import type { IncomingLinks } from '../../../src/services/links/IncomingLinks';

const LINK_PREFIX = '#link=';

/** Opens the link that follows `#link=` in the preview's address, at load or afterwards. */
export const browserIncomingLinks: IncomingLinks = {
  onUrl(listener) {
    function consumeFragment(): void {
      const { hash, pathname, search } = location;
      if (hash.startsWith(LINK_PREFIX)) {
        // A reload is then a restart without the link.
        history.replaceState(null, '', pathname + search);
        listener(hash.slice(LINK_PREFIX.length));
      }
    }

    consumeFragment();
    addEventListener('hashchange', consumeFragment);
    return () => removeEventListener('hashchange', consumeFragment);
  },
};
