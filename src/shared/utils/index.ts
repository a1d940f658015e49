export * from './amounts';
export * from './apiError';
export * from './text';
