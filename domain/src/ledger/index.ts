export * from './ledgerEntry';
