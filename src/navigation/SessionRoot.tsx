import type { ReactElement } from 'react';
import { AppProviders } from '../AppProviders';
import { useAccountPrompts } from '../components/family/AccountPrompts/useAccountPrompts';
import { CloseSignInButton } from '../components/family/CloseSignInButton/CloseSignInButton';
import { IdleLock } from '../components/family/IdleLock/IdleLock';
import { SignInActionsContext, useSignInFlow } from '../hooks/accounts/useSignInFlow';
import {
  PressedNotificationContext,
  usePressedNotification,
} from '../hooks/session/usePressedNotification';
import { useSessionManager } from '../hooks/session/useSessionManager';
import type { Device } from '../redux/device/deviceState';
import type { Services } from '../services/Services';
import { PinGate } from './PinGate';
import { SignedInRoot } from './SignedInRoot';
import { SignedOutRoot } from './SignedOutRoot';
import { SignInLinkProvider } from './SignInLinkProvider';

function ActiveSessionRoot({ device }: { device: Device }): ReactElement {
  const { accounts, activeAccount, activeSession, isLocked } = device;
  const signInFlow = useSignInFlow(activeSession.services, activeAccount?.user.id);
  const { accountActions, prompt } = useAccountPrompts(device);
  const pressedNotification = usePressedNotification(device);

  return (
    <IdleLock device={device}>
      <AppProviders device={device} accountActions={accountActions}>
        <SignInLinkProvider isPaused={signInFlow.isPending || isLocked}>
          {activeAccount && !signInFlow.isPending ? (
            <PinGate key={activeAccount.user.id} account={activeAccount} isLocked={isLocked}>
              <PressedNotificationContext value={pressedNotification}>
                <SignedInRoot user={activeAccount.user} signInOutcome={signInFlow.outcome} />
              </PressedNotificationContext>
            </PinGate>
          ) : (
            <SignInActionsContext value={signInFlow.actions}>
              {accounts.some(account => account !== activeAccount) && (
                <CloseSignInButton disabled={signInFlow.isPending} />
              )}
              <SignedOutRoot />
            </SignInActionsContext>
          )}
        </SignInLinkProvider>
        {prompt}
      </AppProviders>
    </IdleLock>
  );
}

/** Opens every account's session, and shows the screens of the one in front. */
export function SessionRoot({ services }: { services: Services }): ReactElement | null {
  const device = useSessionManager(services);
  return device && <ActiveSessionRoot device={device} />;
}
