export * from './leaderboard';
export * from './ledgerEntry';
