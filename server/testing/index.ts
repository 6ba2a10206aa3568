export * from './apiCaller';
export * from './calendarClock';
export * from './command';
export * from './storage';
export * from './testServer';
