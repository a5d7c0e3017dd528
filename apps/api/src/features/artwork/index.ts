export { printSource } from './print-source';
export { type ArtworkRow, readArtworks } from './read-artwork';
export { storeUpload } from './store-upload';
