export * from './plan';
export * from './planSchemas';
export * from './planUsage';
