export type * from './ports';
export * from './hub';
export * from './link';
export * from './music';
export * from './session';
export * from './voice';
