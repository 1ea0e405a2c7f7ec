import { parseAppLink, type CodeType } from '@tallystar/domain';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { PendingCodesContext, type PendingCodes } from '../hooks/links/usePendingCode';
import { createClientId } from '../services/common/createClientId';
import { reportFailures } from '../services/errorReporter/reportFailures';
import type { Services } from '../services/Services';
import { STORAGE_VERSION } from '../services/storage/userStorage';

const INVITE_CODE_KEY = `${STORAGE_VERSION}/pendingInviteCode`;

interface PendingCodesProviderProps {
  services: Pick<Services, 'errorReporter' | 'incomingLinks' | 'links' | 'storage'>;
  children: ReactNode;
}

/**
 * Holds each link's code, outside any account, until it is handled. An invite code also survives a
 * restart. The other codes are credentials, and are never stored.
 */
export function PendingCodesProvider({
  services: { errorReporter, incomingLinks, links, storage },
  children,
}: PendingCodesProviderProps): ReactElement {
  const [codesByType, setCodesByType] = useState<PendingCodes['codesByType']>({});

  function setCode(type: CodeType, code: string | null): void {
    const pendingCode = code === null ? undefined : { id: createClientId(), code };
    setCodesByType(codes => ({ ...codes, [type]: pendingCode }));
    if (type === 'invite') {
      void reportFailures(errorReporter, 'saveInviteCode', [
        code ? storage.setItem(INVITE_CODE_KEY, code) : storage.removeItem(INVITE_CODE_KEY),
      ]);
    }
  }

  const receiveUrl = useEffectEvent((url: string) => {
    const link = parseAppLink(links.appLinkBaseUrl, url);
    if (link) {
      setCode(link.type, link.code);
    }
  });
  useEffect(() => incomingLinks.onUrl(url => receiveUrl(url)), [incomingLinks]);

  useEffect(() => {
    async function restoreInviteCode(): Promise<void> {
      const code = await storage.getItem(INVITE_CODE_KEY);
      if (code) {
        // An invitation that launched the app takes precedence.
        setCodesByType(codes => ({ invite: { id: INVITE_CODE_KEY, code }, ...codes }));
      }
    }
    void reportFailures(errorReporter, 'restoreInviteCode', [restoreInviteCode()]);
  }, [errorReporter, storage]);

  return <PendingCodesContext value={{ codesByType, setCode }}>{children}</PendingCodesContext>;
}
