export { readAddress } from './addresses';
export { removeUser } from './change-account';
export { createUser } from './create-user';
export { listDevices } from './list-devices';
export { readUser } from './read-user';
