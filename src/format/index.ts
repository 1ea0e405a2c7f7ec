export * from './formatDates';
export * from './formatNumbers';
