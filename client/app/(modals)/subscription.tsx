export { SubscriptionScreen as default } from '../../src/features/billing/SubscriptionScreen';
