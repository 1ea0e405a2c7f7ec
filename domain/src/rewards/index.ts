export * from './cashOwed';
export * from './cashSchemas';
export * from './redemption';
export * from './reward';
export * from './rewardEditing';
export * from './rewardSchemas';
export * from './rewardSpending';
export * from './rewardStatus';
