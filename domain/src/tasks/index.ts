export * from './deadlineShortcuts';
export * from './searchTasks';
export * from './task';
export * from './taskBadge';
export * from './taskEnrollees';
export * from './taskLists';
export * from './taskRules';
export * from './taskSchemas';
