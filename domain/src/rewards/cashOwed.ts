import type { Redemption } from './redemption';

export interface CashOwed {
  /** Null for cash owed to the whole group. */
  userId: string | null;
  currency: string | null;
  cashAmount: string;
}

function parseCents(cashAmount: string): number {
  return Number(cashAmount.replace('.', ''));
}

function addCashAmounts(firstAmount: string, secondAmount: string): string {
  const digits = String(parseCents(firstAmount) + parseCents(secondAmount)).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Totals the cash of the unsettled `redemptions`, per person and currency. */
export function listCashOwed(redemptions: Redemption[]): CashOwed[] {
  const totals = new Map<string, CashOwed>();
  for (const { state, userId, currency, cashAmount } of redemptions) {
    if (state === 'redeemed' && cashAmount !== null) {
      const key = `${userId}/${currency}`;
      const subtotal = totals.get(key)?.cashAmount ?? '0.00';
      totals.set(key, { userId, currency, cashAmount: addCashAmounts(subtotal, cashAmount) });
    }
  }
  return [...totals.values()];
}
