import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { BILLING_SECRETS, createStoreVerifiers } from './billing/storeVerifiers';
import { createFunctions } from './createFunctions';
import { createDatabase } from './database/database';
import { readAppIdentity } from './links/appIdentity';
import { MAIL_SECRETS, readMailSettings } from './magicLinks/mailSettings';
import { createSmtpMailer } from './magicLinks/smtpMailer';
import { readOperator } from './pages/operator';

const app = initializeApp();

module.exports = createFunctions(
  {
    database: createDatabase(getFirestore(app)),
    auth: getAuth(app),
    mailer: createSmtpMailer(readMailSettings),
    purchaseVerifiers: createStoreVerifiers(),
    readAppIdentity,
    readOperator,
  },
  { billing: BILLING_SECRETS, mail: MAIL_SECRETS },
);
