export type * from './ports';
export * from './hub';
export * from './music';
export * from './session';
export * from './voice';
