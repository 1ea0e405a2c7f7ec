export * from './photo';
export * from './storageKey';
