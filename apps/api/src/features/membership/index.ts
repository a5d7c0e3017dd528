export { endMembership, setMembership, syncMembership, vipPercent } from './membership';
