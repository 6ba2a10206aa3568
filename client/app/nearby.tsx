export { NearbyScreen as default } from '../src/features/find/NearbyScreen';
