export * from './ledgerEntry';
export * from './ledgerRules';
export * from './ledgerSchemas';
