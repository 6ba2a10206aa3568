export { CreateRideScreen as default } from '../../src/features/create/CreateRideScreen';
