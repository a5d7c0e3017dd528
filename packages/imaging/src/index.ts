export { composeSheet, type SheetPiece } from './compose-sheet';
export { readUpload, type UploadedPicture } from './read-upload';
export { renderPiece } from './render-piece';
