import type { ReactElement } from 'react';
import { LinkPrompts } from '../components/links/LinkPrompts/LinkPrompts';
import { PushBanners } from '../components/notifications/PushBanners/PushBanners';
import { useMyMemberships } from '../hooks/groups/useMyMemberships';
import { useSignInRecord } from '../hooks/onboarding/useSignInRecord';
import { usePurchaseSync } from '../hooks/plans/usePurchaseSync';
import { useNotificationPress } from '../hooks/reminders/useNotificationPress';
import { useCorruptItemAnnouncement } from '../hooks/session/useCorruptItemAnnouncement';
import { useMembershipEndRedirect } from '../hooks/session/useMembershipEndRedirect';
import { rootNavigationRef } from '../routes/navigationRef';

/** The work that runs while a user is signed in, whichever screen is open. */
export function SessionEffects(): ReactElement {
  useMyMemberships();
  useNotificationPress();
  useMembershipEndRedirect(rootNavigationRef);
  useCorruptItemAnnouncement();
  usePurchaseSync();
  useSignInRecord();
  return (
    <>
      <PushBanners />
      <LinkPrompts />
    </>
  );
}
