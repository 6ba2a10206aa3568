export { MusicBar } from './components/MusicBar';
export { QueueScreen } from './components/QueueScreen';
