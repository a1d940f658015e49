export * from './cache.config';
export * from './colors.config';
export * from './inputs.config';
export * from './languages.config';
export * from './layout.config';
export * from './network.config';
export * from './platforms.config';
