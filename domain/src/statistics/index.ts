export * from './exportSchemas';
export * from './memberStatistics';
export * from './periods';
export * from './periodTotals';
export * from './rebuildStatistics';
export * from './statisticsChanges';
export * from './streaks';
