export * from './rides';
export * from './sound';
export * from './stage';
