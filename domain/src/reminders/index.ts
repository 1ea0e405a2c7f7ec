export * from './calendarRules';
export * from './reminder';
export * from './reminderRules';
export * from './reminderTimes';
export * from './targetDates';
export * from './targetRules';
