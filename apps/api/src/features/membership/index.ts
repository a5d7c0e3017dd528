export { setMembership, vipPercent } from './membership';
