import type { ReactElement } from 'react';
import { useServices } from '../../../hooks/common/useServices';
import { useDevice } from '../../../hooks/session/useDevice';
import { isManagedUser } from '../../../services/auth/AuthService';
import { AppText } from '../../ui/AppText/AppText';
import { LegalLinks } from '../LegalLinks/LegalLinks';

/** Goes below each button that creates a profile. */
export function TermsNotice(): ReactElement {
  const { termsUrl, privacyUrl } = useServices().links;
  // A managed member reaches sign-up through the account switcher, and gets no external link.
  const hasManagedAccount = useDevice().accounts.some(({ user }) => isManagedUser(user));

  return (
    <>
      <AppText variant="caption" tone="secondary" isCentered>
        By creating an account, you accept the terms of use.
      </AppText>
      {hasManagedAccount ? (
        <AppText variant="caption" tone="secondary" isCentered>
          {`Terms of use: ${termsUrl}\nPrivacy policy: ${privacyUrl}`}
        </AppText>
      ) : (
        <LegalLinks />
      )}
    </>
  );
}
