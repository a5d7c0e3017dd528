export { addStaff } from './add-staff';
