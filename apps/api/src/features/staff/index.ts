export { addStaff } from './manage-staff';
