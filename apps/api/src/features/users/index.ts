export { readAddress } from './addresses';
export { createUser } from './create-user';
