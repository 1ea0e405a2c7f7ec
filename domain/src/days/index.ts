export * from './day';
export * from './timeZoneSchema';
