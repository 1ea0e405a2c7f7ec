import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import type { MailSettings } from '../../functions/src/magicLinks/mailSettings';
import { createSmtpMailer } from '../../functions/src/magicLinks/smtpMailer';
import { createEmulatorDatabase } from '../createEmulatorDatabase';
import { DEV_HOST, DEV_PORTS, FUNCTIONS_EMULATOR_URL } from '../emulatorConfig';
import { FAKE_APP_IDENTITY } from '../fakes/fakeAppIdentity';
import { FAKE_OPERATOR } from '../fakes/fakeOperator';
import { FAKE_PURCHASE_VERIFIERS } from '../fakes/fakePurchaseVerifier';
import { createDevFunctions } from './createDevFunctions';

// This entry must load no module that calls defineString or defineSecret: the emulator would wait
// at a prompt for the parameter, or call Secret Manager.
const MAIL_SETTINGS: MailSettings = {
  smtpUrl: `smtp://${DEV_HOST}:${DEV_PORTS.smtp}`,
  requireTls: false,
  senderAddress: 'sign-in@tallystar.test',
  linkPageUrl: `${FUNCTIONS_EMULATOR_URL}/serveLinkPage`,
};

const app = initializeApp();

module.exports = createDevFunctions({
  database: createEmulatorDatabase(app),
  auth: getAuth(app),
  mailer: createSmtpMailer(() => MAIL_SETTINGS),
  purchaseVerifiers: FAKE_PURCHASE_VERIFIERS,
  readAppIdentity: () => FAKE_APP_IDENTITY,
  readOperator: () => FAKE_OPERATOR,
});
