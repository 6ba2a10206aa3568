export { searchLocalSongs, withTestTone } from './localCatalogue';
export { createPackMusic } from './packMusic';
export type * from './types';
