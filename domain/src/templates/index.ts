export * from './groupSetup';
export * from './rewardTemplateCatalog';
export * from './taskTemplateCatalog';
export * from './template';
