export * from './codes';
export * from './errors';
export * from './fieldSchemas';
export * from './inputSchemas';
export * from './parseInteger';
export * from './searchItems';
export * from './time';
export * from './timeFields';
