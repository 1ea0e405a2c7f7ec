import { CODE_ALPHABET, MAGIC_LINK_CODE_LENGTH } from '@tallystar/domain';

/** Runs in the browser. A second link in the same tab changes the fragment without a page load. */
export const LINK_PAGE_SCRIPT = `
function showCode() {
  const match = /^#code=([${CODE_ALPHABET}]{${MAGIC_LINK_CODE_LENGTH}})$/.exec(location.hash);
  document.getElementById('sign-in').hidden = !match;
  document.getElementById('fallback').hidden = !!match;
  if (match) {
    document.getElementById('open-app').href = 'tallystar://sign-in?code=' + match[1];
    document.getElementById('code').textContent = match[1].match(/.{4}/g).join('-');
  }
}
showCode();
addEventListener('hashchange', showCode);
`;
