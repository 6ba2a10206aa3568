export { FamilyScreen as default } from '../../src/features/billing/FamilyScreen';
