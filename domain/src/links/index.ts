export * from './appLinks';
export * from './invitationPreview';
