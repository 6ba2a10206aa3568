export { QueueScreen as default } from '../../src/features/music';
