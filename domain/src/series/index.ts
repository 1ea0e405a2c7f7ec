export * from './rotation';
export * from './seriesRules';
export * from './seriesSchemas';
export * from './taskSeries';
