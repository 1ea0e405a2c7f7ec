import { createContext, useContext, useEffect, useState } from 'react';
import type { MagicLinkSignInResult } from '../../services/auth/AuthService';
import type { Services } from '../../services/Services';

interface Registration {
  displayName: string;
  email: string;
  password: string;
}

/** What the signed-in screens need to know about the sign-in that opened them. */
export type SignInOutcome =
  | { method: 'registration'; displayName: string }
  | ({ method: 'magicLink' } & MagicLinkSignInResult);

/** The actions that continue after Firebase Auth has reported the new user. */
interface SignInActions {
  registerAccount(registration: Registration): Promise<void>;
  signInWithCode(code: string): Promise<void>;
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
  { auth, database }: Services,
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
        await database.createProfile({ ...user, displayName });
      }),
    signInWithCode: code =>
      trackPending(async () => {
        setOutcome({ method: 'magicLink', ...(await auth.signInWithMagicLink(code)) });
      }),
  };

  return { actions, isPending, outcome };
}
