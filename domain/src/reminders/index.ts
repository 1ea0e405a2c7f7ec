export * from './isDuplicateReminder';
export * from './reminder';
export * from './reminderTimes';
export * from './targetRules';
