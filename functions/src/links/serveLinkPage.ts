import type { IncomingMessage, ServerResponse } from 'node:http';
import { findLinkType } from '@tallystar/domain';
import { sendPage } from '../pages/sendPage';
import type { AppIdentity } from './appIdentity';
import { findAssociationFile } from './associationFiles';
import { renderLinkPage } from './renderLinkPage';

/**
 * Serves every path of the link host. A code is in the URL fragment, so no request reveals or
 * consumes one.
 */
export function serveLinkPage(
  identity: AppIdentity,
  { url = '' }: IncomingMessage,
  response: ServerResponse,
): void {
  const path = url.replace(/\/?(\?.*)?$/, '');
  const associationFile = findAssociationFile(path, identity);
  if (associationFile) {
    response.writeHead(200, {
      'Content-Type': 'application/json',
      'Cache-Control': 'public, max-age=3600',
    });
    response.end(JSON.stringify(associationFile));
  } else {
    sendPage(response, renderLinkPage(findLinkType(path) ?? 'signIn', identity));
  }
}
