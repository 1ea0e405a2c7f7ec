import { createContext, useContext, useEffect, useState } from 'react';
import type { MagicLinkOptions } from '../../services/auth/AuthService';
import { reportFailures } from '../../services/errorReporter/reportFailures';
import type { Services } from '../../services/Services';

interface Registration {
  displayName: string;
  email: string;
  password: string;
}

/** What the signed-in screens need to know about the sign-in that opened them. */
export type SignInOutcome =
  { method: 'registration'; displayName: string } | { method: 'magicLink' };

/** The actions that continue after Firebase Auth has reported the new user. */
interface SignInActions {
  registerAccount(registration: Registration): Promise<void>;
  signInWithCode(code: string, options?: MagicLinkOptions): Promise<void>;
  /** Verifies the email with `code` after a sign-in by password, which keeps that password. */
  signInAndVerifyEmail(credentials: {
    email: string;
    password: string;
    code: string;
  }): Promise<void>;
}

interface SignInFlow {
  actions: SignInActions;
  /** While true, the screen that started an action stays open, although a user may be signed in. */
  isPending: boolean;
  outcome: SignInOutcome | null;
}

export const SignInActionsContext = createContext<SignInActions | null>(null);

export function useSignInActions(): SignInActions {
  const actions = useContext(SignInActionsContext);
  if (!actions) {
    throw new Error('useSignInActions requires a SignInActionsContext ancestor');
  }
  return actions;
}

/** Holds its state outside the store, because a sign-in replaces the store midway. */
export function useSignInFlow(
  { auth, database, errorReporter }: Services,
  userId: string | undefined,
): SignInFlow {
  const [isPending, setIsPending] = useState(false);
  const [outcome, setOutcome] = useState<SignInOutcome | null>(null);

  // The outcome ends with its user's session.
  useEffect(() => (userId ? () => setOutcome(null) : undefined), [userId]);

  async function trackPending(action: () => Promise<void>): Promise<void> {
    setIsPending(true);
    try {
      await action();
    } finally {
      setIsPending(false);
    }
  }

  const actions: SignInActions = {
    registerAccount: ({ displayName, email, password }) =>
      trackPending(async () => {
        const user = await auth.registerWithPassword(email, password);
        setOutcome({ method: 'registration', displayName });
        // The account is usable without this email, and Profile offers a new one.
        void reportFailures(errorReporter, 'sendVerificationEmail', [
          auth.sendMagicLink(email, 'verifyEmail'),
        ]);
        await database.createProfile({ ...user, displayName });
      }),
    signInWithCode: (code, options) =>
      trackPending(async () => {
        await auth.signInWithMagicLink(code, options);
        setOutcome({ method: 'magicLink' });
      }),
    signInAndVerifyEmail: ({ email, password, code }) =>
      trackPending(async () => {
        await auth.signInWithPassword(email, password);
        await auth.reauthenticateWithMagicLink(code);
      }),
  };

  return { actions, isPending, outcome };
}
