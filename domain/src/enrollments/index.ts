export * from './enrollment';
export * from './enrollmentLists';
export * from './enrollmentRules';
export * from './enrollmentSchemas';
export * from './submission';
