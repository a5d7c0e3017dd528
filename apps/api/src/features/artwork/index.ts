export { deleteLibrary } from './delete-library';
export { acceptedWarnings } from './preflight';
export { printSource } from './print-source';
export { purgeArtwork } from './purge-artwork';
export { type ArtworkRow, readArtworks, toArtwork } from './read-artwork';
export { type Drawn, storeUnlisted, unlistedRow } from './store-unlisted';
export { storeUpload } from './store-upload';
