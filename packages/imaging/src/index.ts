export { composeSheet, type SheetPiece } from './compose-sheet';
export { drawSheetProof, drawSheetThumb } from './picture-sheet';
export { readUpload, type UploadedPicture } from './read-upload';
export { renderPiece } from './render-piece';
export { traceInk } from './trace-ink';
