export { buyLabel, type Label, purgeLabels } from './buy-label';
export { markDelivered } from './deliveries';
export { offerRates } from './offer-rates';
