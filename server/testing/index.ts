export * from './apiCaller';
export * from './command';
export * from './storage';
export * from './testServer';
