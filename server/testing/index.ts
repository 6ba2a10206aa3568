export * from './apiCaller';
export * from './storage';
export * from './testServer';
