export * from './accountSchemas';
export * from './credentials';
export * from './magicLink';
export * from './user';
