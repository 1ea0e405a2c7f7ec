import { createContext, useContext, useEffect, useEffectEvent, type RefObject } from 'react';

export type SignInLinkHandler = (code: string) => void;

export const SignInLinkHandlerContext = createContext<RefObject<SignInLinkHandler | null>>({
  current: null,
});

/** Receives the code of each sign-in link while `isEnabled`. Enable one handler at a time. */
export function useSignInLinkHandler(handler: SignInLinkHandler, isEnabled = true): void {
  const handlerRef = useContext(SignInLinkHandlerContext);
  const handleCode = useEffectEvent(handler);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    handlerRef.current = code => handleCode(code);
    return () => {
      handlerRef.current = null;
    };
  }, [handlerRef, isEnabled]);
}
