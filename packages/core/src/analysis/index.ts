export * from './analysisScope';
export * from './builtInTemplates';
export * from './locateCitation';
