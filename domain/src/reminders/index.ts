export * from './reminder';
export * from './targetRules';
