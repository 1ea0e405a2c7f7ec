export * from './documentsV1';
export * from './upgradeDocuments';
