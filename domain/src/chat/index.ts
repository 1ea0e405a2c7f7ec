export * from './message';
export * from './messageRules';
export * from './unreadCounts';
