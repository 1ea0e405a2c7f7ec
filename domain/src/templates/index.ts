export * from './addNewMemberToSeries';
export * from './buildTaskFromTemplate';
export * from './groupSetup';
export * from './rewardTemplateCatalog';
export * from './setupTasks';
export * from './suggestTaskEmoji';
export * from './taskTemplateCatalog';
export * from './template';
