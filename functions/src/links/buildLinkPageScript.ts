import { CODE_ALPHABET, INVITE_SCHEME_URL } from '@tallystar/domain';

/** Runs in the browser. A second link in the same tab changes the fragment without a page load. */
export function buildLinkPageScript(codeLength: number): string {
  return `
const codeElement = document.getElementById('code');
const copyButton = document.getElementById('copy-code');

function showCode() {
  const match = /^#code=([${CODE_ALPHABET}]{${codeLength}})$/.exec(location.hash);
  document.getElementById('content').hidden = !match;
  document.getElementById('fallback').hidden = !!match;
  if (match) {
    codeElement.textContent = match[1].match(/.{4}/g).join('-');
    copyButton.textContent = 'Copy code';
    document.getElementById('open-invitation')?.setAttribute('href', '${INVITE_SCHEME_URL}?code=' + match[1]);
  }
}

async function copyCode() {
  try {
    await navigator.clipboard.writeText(codeElement.textContent);
    copyButton.textContent = 'Copied';
  } catch {
    copyButton.textContent = 'Press and hold the code to copy it';
  }
}

showCode();
addEventListener('hashchange', showCode);
copyButton.addEventListener('click', copyCode);
`;
}
