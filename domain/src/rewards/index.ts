export * from './redemption';
export * from './reward';
export * from './rewardSchemas';
