export * from './enrollment';
export * from './enrollmentRules';
export * from './enrollmentSchemas';
export * from './submission';
