import type { BillingStore } from '@tallystar/domain';
import type { CollectionReference } from 'firebase-admin/firestore';
import { openCollection, type Database } from '../database/database';
import type { PurchaseClaim, SubscriptionStatus } from './purchaseVerifier';

interface AccountTokenRecord {
  /** The user id. */
  id: string;
  accountToken: string;
}

/** Binds a store purchase to one user, and holds the store's latest answer about it. */
export interface PurchaseRecord extends PurchaseClaim, SubscriptionStatus {
  /** Derived from `VerifiedPurchase.purchaseId`. */
  id: string;
  billingStore: BillingStore;
  hasEnded: boolean;
  /** When the request that got this answer started. */
  verifiedAt: number;
}

export function openAccountTokens(database: Database): CollectionReference<AccountTokenRecord> {
  return openCollection(database.firestore, 'accountTokens');
}

export function openPurchases(database: Database): CollectionReference<PurchaseRecord> {
  return openCollection(database.firestore, 'purchases');
}
