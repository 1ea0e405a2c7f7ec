export * from './managedMemberRules';
export * from './managedMemberSchemas';
export * from './pairingCode';
