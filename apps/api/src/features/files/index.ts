export { fileUrl, pictureUrl } from './file-url';
export { sendFile } from './send-file';
export { withScratch } from './with-scratch';
