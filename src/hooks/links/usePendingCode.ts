import type { CodeType } from '@tallystar/domain';
import { createContext, useContext } from 'react';

export interface PendingCodes {
  /** `id` differs each time that a code arrives, also for the same code. */
  codesByType: Partial<Record<CodeType, { id: string; code: string }>>;
  /** Null clears the code. */
  setCode(type: CodeType, code: string | null): void;
}

interface PendingCode {
  id: string | undefined;
  /** Null when none is waiting. A link's code may be malformed. */
  code: string | null;
  setCode(code: string): void;
  clearCode(): void;
}

export const PendingCodesContext = createContext<PendingCodes | null>(null);

/** The code of `type` that waits for the screens in front to handle it. */
export function usePendingCode(type: CodeType): PendingCode {
  const pendingCodes = useContext(PendingCodesContext);
  if (!pendingCodes) {
    throw new Error('usePendingCode requires a PendingCodesProvider ancestor');
  }
  const { id, code = null } = pendingCodes.codesByType[type] ?? {};
  return {
    id,
    code,
    setCode: nextCode => pendingCodes.setCode(type, nextCode),
    clearCode: () => pendingCodes.setCode(type, null),
  };
}
