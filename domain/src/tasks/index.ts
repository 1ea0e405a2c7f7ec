export * from './task';
export * from './taskSchemas';
