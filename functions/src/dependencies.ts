import type { BillingStore } from '@tallystar/domain';
import type { Auth } from 'firebase-admin/auth';
import type { PurchaseVerifier } from './billing/purchaseVerifier';
import type { Database } from './database/database';
import type { AppIdentity } from './links/appIdentity';
import type { Mailer } from './magicLinks/mailer';
import type { Operator } from './pages/operator';

/** Everything outside the process. An entry point builds it and passes it to `createFunctions`. */
export interface Dependencies {
  database: Database;
  auth: Auth;
  mailer: Mailer;
  purchaseVerifiers: Record<BillingStore, PurchaseVerifier>;
  readAppIdentity(): AppIdentity;
  readOperator(): Operator;
}
