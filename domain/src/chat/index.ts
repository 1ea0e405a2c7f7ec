export * from './message';
export * from './messageRules';
