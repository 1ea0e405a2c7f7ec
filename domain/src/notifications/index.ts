export * from './notification';
export * from './notificationRules';
