export * from './buildRequirement';
