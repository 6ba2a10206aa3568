export type * from './types';
export * from './defaults';
