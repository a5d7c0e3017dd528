export { buyLabel, type Label, purgeLabels } from './buy-label';
export { offerRates } from './offer-rates';
export { markDelivered } from './deliveries';
