export * from './plan';
export * from './planSchemas';
