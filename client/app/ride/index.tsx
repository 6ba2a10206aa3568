export { ActiveRideScreen as default } from '../../src/features/ride/ActiveRideScreen';
