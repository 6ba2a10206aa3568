export { DisplayNameScreen as default } from '../../src/features/account/DisplayNameScreen';
