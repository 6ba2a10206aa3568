export { SearchScreen as default } from '../src/features/find/SearchScreen';
