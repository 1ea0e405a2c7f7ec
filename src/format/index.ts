export * from './formatDates';
export * from './formatNumbers';
export * from './formatRecurrence';
