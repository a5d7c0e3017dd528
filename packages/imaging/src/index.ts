export { composeSheet, type SheetPiece } from './compose-sheet';
export { editPicture } from './edit-picture';
export { drawSheetProof, drawSheetThumb } from './picture-sheet';
export { drawPageThumbs, readUpload, type UploadedPicture } from './read-upload';
export { type PrintSource, renderPiece } from './render-piece';
export { renderStripLabel } from './render-strip-label';
export { traceInk } from './trace-ink';
export type { PictureVersion } from './write-version';
