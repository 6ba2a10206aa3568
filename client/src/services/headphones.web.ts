import { audioRoute } from '../web/audioRoute';
import type { HeadphonesQuestion } from './headphones';

export const headphonesQuestion: HeadphonesQuestion = {
  needed: true,
  answer: (wearing) => audioRoute.setState({ output: wearing ? 'headphones' : 'speaker' }),
};
