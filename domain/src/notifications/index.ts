export * from './notification';
export * from './notificationRules';
export * from './quietHours';
