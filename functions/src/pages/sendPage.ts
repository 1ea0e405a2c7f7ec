import { createHash } from 'node:crypto';
import type { ServerResponse } from 'node:http';
import { PAGE_STYLES } from './pageStyles';

export interface Page {
  title: string;
  /** Pass each value that it interpolates through `escapeHtml`. */
  html: string;
  script?: string;
  statusCode?: number;
}

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function buildHashSource(inlineContent: string): string {
  return `'sha256-${createHash('sha256').update(inlineContent).digest('base64')}'`;
}

/** The headers are strict, because a page can display or accept a credential. */
export function sendPage(
  response: ServerResponse,
  { title, html, script = '', statusCode = 200 }: Page,
): void {
  response.writeHead(statusCode, {
    'Content-Type': 'text/html; charset=utf-8',
    'Cache-Control': 'no-store',
    'Referrer-Policy': 'no-referrer',
    'Content-Security-Policy': [
      "default-src 'none'",
      `script-src ${buildHashSource(script)}`,
      `style-src ${buildHashSource(PAGE_STYLES)}`,
      "base-uri 'none'",
      "form-action 'self'",
      "frame-ancestors 'none'",
    ].join('; '),
    'X-Content-Type-Options': 'nosniff',
    'X-Robots-Tag': 'noindex',
  });
  response.end(`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${PAGE_STYLES}</style>
</head>
<body>
<main>
<svg viewBox="0 0 24 24" aria-hidden="true">
<path d="m12 2 3.1 6.3 6.9 1-5 4.8 1.2 6.9-6.2-3.2L5.8 21 7 14.1 2 9.3l6.9-1z" fill="#FBBF24" stroke="#F59E0B" stroke-width="1.5" stroke-linejoin="round"/>
</svg>
${html}
</main>
${script && `<script>${script}</script>`}
</body>
</html>`);
}
