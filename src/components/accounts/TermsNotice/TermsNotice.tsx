import type { ReactElement } from 'react';
import { AppText } from '../../ui/AppText/AppText';
import { LegalLinks } from '../LegalLinks/LegalLinks';

/** Goes below each button that creates a profile. */
export function TermsNotice(): ReactElement {
  return (
    <>
      <AppText variant="caption" tone="secondary" isCentered>
        By creating an account, you accept the terms of use.
      </AppText>
      <LegalLinks />
    </>
  );
}
