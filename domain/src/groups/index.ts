export * from './group';
export * from './groupSchemas';
export * from './membership';
