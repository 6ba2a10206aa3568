export { WaitingScreen as default } from '../../src/features/ride/WaitingScreen';
