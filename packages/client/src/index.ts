export * from './api-failure';
export * from './create-client';
export * from './create-hooks';
export * from './show-failure';
