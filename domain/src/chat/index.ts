export * from './message';
export * from './messageRules';
export * from './readMarks';
export * from './unreadCounts';
