export { WelcomeScreen as default } from '../../src/features/account/WelcomeScreen';
