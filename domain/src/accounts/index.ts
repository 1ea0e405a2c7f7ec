export * from './accountSchemas';
export * from './credentials';
export * from './enteredCode';
export * from './magicLink';
export * from './sessionRevocation';
export * from './user';
