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
  isSandbox: boolean;
  /** When the request that got this answer started. */
  verifiedAt: number;
}

/** A purchase that its store gave no answer about, kept for `refreshEntitlements`. */
export interface PurchaseClaimRecord extends PurchaseClaim {
  /** Derived from `userId` and `billingStore`: a store account has one subscription at a time. */
  id: string;
  billingStore: BillingStore;
  /** The field of the TTL policy. */
  expiresAt: number;
}

export function openPurchaseClaims(database: Database): CollectionReference<PurchaseClaimRecord> {
  return openCollection(database.firestore, 'purchaseClaims');
}

export function openAccountTokens(database: Database): CollectionReference<AccountTokenRecord> {
  return openCollection(database.firestore, 'accountTokens');
}

export function openPurchases(database: Database): CollectionReference<PurchaseRecord> {
  return openCollection(database.firestore, 'purchases');
}
