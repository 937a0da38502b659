export { attachUploads, detachUploads } from './attachments';
export { eraseUploadsOf, eraseUploadsOn, removeUnusedUploads } from './erasure';
export { photoKey, photoSizes } from './files';
export { photoLink, uploadIdOf } from './links';
export { storePhoto, uploadHandlers } from './photos';
export { diskStore } from './stores/disk';
export { s3Store } from './stores/s3';
