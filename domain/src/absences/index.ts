export * from './absence';
export * from './absenceRules';
export * from './absenceSchemas';
