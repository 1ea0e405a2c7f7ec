import { DomainError } from '../common';

export const MAX_DEVICE_ACCOUNTS = 8;

export function findDeviceAccountLimitError(accountCount: number): DomainError | null {
  return accountCount >= MAX_DEVICE_ACCOUNTS
    ? new DomainError('DEVICE_ACCOUNT_LIMIT', `accountCount=${accountCount} is at the limit`, {
        maxAccounts: MAX_DEVICE_ACCOUNTS,
      })
    : null;
}
