export { printSource } from './print-source';
export { type ArtworkRow, readArtworks, toArtwork } from './read-artwork';
export { storeUpload } from './store-upload';
