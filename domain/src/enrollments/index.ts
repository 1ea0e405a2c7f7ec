export * from './enrollment';
export * from './enrollmentSchemas';
