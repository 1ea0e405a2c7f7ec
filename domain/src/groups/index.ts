export * from './group';
export * from './groupSchemas';
export * from './inviteCode';
export * from './matchesGroupName';
export * from './membership';
export * from './membershipRules';
export * from './numberDuplicateNames';
