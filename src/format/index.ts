export * from './formatDates';
export * from './formatNumbers';
export * from './formatRecurrence';
export * from './formatReminders';
