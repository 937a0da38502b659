export { attachUploads, detachUploads } from './attachments';
export { photoLink, uploadIdOf } from './links';
