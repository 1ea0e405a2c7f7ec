import { findLinkCode, type CodeType, type EnteredCode } from '../accounts';

/** The paths that open the app. AndroidManifest.xml repeats them. */
export const APP_LINK_PATHS: Record<CodeType, string> = {
  signIn: '/sign-in',
  pairing: '/pair',
  invite: '/join',
};

/**
 * Opens the app from the invitation's web page, where an https link to the same host would not.
 * Any app can register this scheme, so a code that signs in must never use it.
 */
export const INVITE_SCHEME_URL = 'tallystar://join';

export function findLinkType(path: string): CodeType | undefined {
  const types = Object.keys(APP_LINK_PATHS) as CodeType[];
  return types.find(type => APP_LINK_PATHS[type] === path);
}

/** A browser does not send the fragment, so `code` reaches no request log. */
export function buildAppLink(baseUrl: string, { type, code }: EnteredCode): string {
  return `${baseUrl}${APP_LINK_PATHS[type]}#code=${code}`;
}

function findUrlType(baseUrl: string, url: string): CodeType | undefined {
  const pageUrl = url.replace(/\/?([?#].*)?$/, '').toLowerCase();
  if (pageUrl === INVITE_SCHEME_URL) {
    return 'invite';
  }
  return pageUrl.startsWith(baseUrl.toLowerCase())
    ? findLinkType(pageUrl.slice(baseUrl.length))
    : undefined;
}

/** Null for a URL that is not an app link. The code is not validated, and may be empty. */
export function parseAppLink(baseUrl: string, url: string): EnteredCode | null {
  const type = findUrlType(baseUrl, url);
  return type ? { type, code: findLinkCode(url) ?? '' } : null;
}
