export * from './accountSchemas';
export * from './user';
