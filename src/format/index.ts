export * from './formatDates';
export * from './formatNumbers';
export * from './formatRecurrence';
export * from './formatReminders';
export * from './joinDetails';
