import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  SignInLinkHandlerContext,
  type SignInLinkHandler,
} from '../hooks/accounts/useSignInLinkHandler';
import { useVerificationLink } from '../hooks/accounts/useVerificationLink';
import { useServices } from '../hooks/common/useServices';
import { useUserId } from '../hooks/common/useUserId';
import { usePendingCode } from '../hooks/links/usePendingCode';

interface SignInLinkProviderProps {
  /** Holds a link back during a sign-in, and while the account is locked. */
  isPaused: boolean;
  children: ReactNode;
}

/** A launch opens the last user's session before Firebase Auth has reported who is signed in. */
function useIsSessionConfirmed(): boolean {
  const { auth } = useServices();
  const [reportedUserId, setReportedUserId] = useState<string | null>(null);
  useEffect(() => auth.onUserChange(user => setReportedUserId(user?.id ?? '')), [auth]);
  return reportedUserId === useUserId();
}

/**
 * Passes a sign-in link once to the enabled `useSignInLinkHandler`: the signed-out stack's, or an
 * open reauthentication prompt's. Any other link can only verify the current user's email.
 */
export function SignInLinkProvider({ isPaused, children }: SignInLinkProviderProps): ReactElement {
  const link = usePendingCode('signIn');
  const handlerRef = useRef<SignInLinkHandler | null>(null);
  const verificationLink = useVerificationLink();
  const canDeliver = useIsSessionConfirmed() && !isPaused;

  const deliverCode = useEffectEvent((code: string) => {
    link.clearCode();
    if (handlerRef.current) {
      handlerRef.current(code);
    } else {
      void verificationLink.run(code);
    }
  });

  useEffect(() => {
    if (link.code !== null && canDeliver) {
      deliverCode(link.code);
    }
  }, [canDeliver, link.code]);

  return <SignInLinkHandlerContext value={handlerRef}>{children}</SignInLinkHandlerContext>;
}
