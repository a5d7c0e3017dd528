// Preloaded into a shop. While the file named by FULL_DISK_FLAG exists, writes fail as they do on a full disk.
const fs = require('node:fs');

const isFull = () => fs.existsSync(process.env.FULL_DISK_FLAG);
const noSpace = () =>
  Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC', syscall: 'write' });
const { writeSync, write } = fs;
const { copyFile } = fs.promises;

fs.writeSync = (fd, ...rest) => {
  if (isFull() && fs.fstatSync(fd).isFile()) throw noSpace();
  return writeSync(fd, ...rest);
};
fs.write = (fd, ...rest) =>
  isFull() && fs.fstatSync(fd).isFile() ? rest.at(-1)(noSpace()) : write(fd, ...rest);
fs.promises.copyFile = (...paths) => (isFull() ? Promise.reject(noSpace()) : copyFile(...paths));
require('node:module').syncBuiltinESMExports();
