export * from './deviceAccounts';
export * from './pins';
